import { Share } from 'react-native';
import type { LinkHandover } from './link.types';

export const linkHandover: LinkHandover = {
  label: 'Send link',
  icon: 'share-outline',
  // Android ignores `url`.
  pass: (url) => Share.share({ message: url }),
};
