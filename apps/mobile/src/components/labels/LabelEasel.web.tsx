import { useImperativeHandle } from 'react';
import { fileNameOf } from '@/utils/file-name';
import type { LabelEaselProps } from './label-easel.types';

export function LabelEasel({ picture: { svg, pixels }, ref }: LabelEaselProps): null {
  useImperativeHandle(ref, () => ({
    async makePng(title) {
      const drawing = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
      await drawing.decode();
      const canvas = Object.assign(document.createElement('canvas'), pixels);
      const context = canvas.getContext('2d');
      if (!context) throw new Error('This browser cannot make images.');
      context.drawImage(drawing, 0, 0, pixels.width, pixels.height);
      return { uri: canvas.toDataURL('image/png'), name: `${fileNameOf(title)}.png`, kind: 'png' };
    },
  }));
  return null;
}
