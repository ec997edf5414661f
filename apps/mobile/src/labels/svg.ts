import { html, type Markup, type MarkupPart } from '@fleetlog/shared';
import type { Box, Size } from './stock';

/** The drawing's unit is a tenth of a millimetre, because text engines space letters badly at a size of 2 or 3. */
export function units(millimetres: number): number {
  return Math.round(millimetres * 1e5) / 1e4;
}

export function placed({ x, y, width, height }: Box): Markup {
  return html`x="${units(x)}" y="${units(y)}" width="${units(width)}" height="${units(height)}"`;
}

export function whiteOut(box: Box): Markup {
  return html`<rect ${placed(box)} fill="#fff"/>`;
}

export function svgOf({ x, y, width, height }: Box, content: MarkupPart, pixels?: Size): Markup {
  const size = pixels && html` width="${pixels.width}" height="${pixels.height}"`;
  const view = [x, y, width, height].map(units).join(' ');
  return html`<svg${size} xmlns="http://www.w3.org/2000/svg" viewBox="${view}"><g font-family="Arial, Helvetica, sans-serif" text-rendering="geometricPrecision">${content}</g></svg>`;
}
