import { shareAsync } from 'expo-sharing';
import type { ShareFile } from './share.types';

const TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

export const shareFile: ShareFile = ({ uri, name, kind }) => shareAsync(uri, { ...TYPES[kind], dialogTitle: name });
