import type { ShareFile } from './share.types';

export const shareFile: ShareFile = ({ uri, name }) =>
  Promise.resolve(Object.assign(document.createElement('a'), { href: uri, download: name }).click());
