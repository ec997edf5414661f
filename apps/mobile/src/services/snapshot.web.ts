import { color } from '@/theme';
import type { Jpeg, JpegSize } from './media.types';

const AS_IT_IS: JpegSize = { edge: Infinity, quality: 0.95 };

export async function snapshotOf(
  source: CanvasImageSource,
  sourceWidth: number,
  sourceHeight: number,
  { edge, quality } = AS_IT_IS,
): Promise<Jpeg> {
  const scale = Math.min(1, edge / Math.max(sourceWidth, sourceHeight));
  const width = Math.max(1, Math.round(sourceWidth * scale));
  const height = Math.max(1, Math.round(sourceHeight * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no clear pixels, and would turn the ground of a wiring diagram black.
  context.fillStyle = color.paper;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, 0, 0, width, height);
  return { file: await canvas.convertToBlob({ type: 'image/jpeg', quality }), width, height };
}
