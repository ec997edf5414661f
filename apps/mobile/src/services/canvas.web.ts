import { color } from '@/theme';
import type { Jpeg } from './media.types';

export function drawn(
  source: CanvasImageSource,
  sourceWidth: number,
  sourceHeight: number,
  edge = Infinity,
): OffscreenCanvas {
  const scale = Math.min(1, edge / Math.max(sourceWidth, sourceHeight));
  const width = Math.max(1, Math.round(sourceWidth * scale));
  const height = Math.max(1, Math.round(sourceHeight * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no clear pixels, and would turn the ground of a wiring diagram black.
  context.fillStyle = color.paper;
  context.fillRect(0, 0, width, height);
  // Down to half size the quick filter already reads every pixel.
  context.imageSmoothingQuality = scale < 0.5 ? 'medium' : 'low';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

export async function jpegOf(canvas: OffscreenCanvas, quality: number): Promise<Jpeg> {
  const { width, height } = canvas;
  return { file: await canvas.convertToBlob({ type: 'image/jpeg', quality }), width, height };
}

/** Nearly lossless, since it is compressed again when it is stored. */
export function snapshotOf(video: HTMLVideoElement): Promise<Jpeg> {
  return jpegOf(drawn(video, video.videoWidth, video.videoHeight), 0.95);
}
