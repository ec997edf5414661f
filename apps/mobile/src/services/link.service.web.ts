import type { LinkHandover } from './link.types';

export const linkHandover: LinkHandover = {
  label: 'Copy link',
  icon: 'copy-outline',
  pass: (url) => navigator.clipboard.writeText(url),
};
