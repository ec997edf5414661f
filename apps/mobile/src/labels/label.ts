import { html, type Markup } from '@fleetlog/shared';
import { arrange } from './arrangement';
import { letteringOf, type LabelContent } from './lettering';
import { inset, type Size } from './stock';
import { svgOf, units, whiteOut } from './svg';
import { QUIET_ZONE, type QrSymbol } from './symbol';

const LEAST_IMAGE_WIDTH = 1500;
/** An iPhone draws whole points, of two or three pixels. */
const PIXEL_STEP = 6;

/** One label by itself, for the preview and the PNG. */
export interface LabelPicture {
  svg: string;
  /** At this size, every module's edge falls between two pixels. */
  pixels: Size;
}

/** The one drawing behind preview, image and PDF. The code goes on last, over white, so no glyph can mark its quiet zone. */
export function drawLabel(content: LabelContent, { size, outline }: QrSymbol, label: Size): Markup {
  const arrangement = arrange(label, size);
  const { code, module } = arrangement;
  const [x, y] = [code.x, code.y].map((edge) => units(edge + QUIET_ZONE * module));
  const modules = html`<path transform="translate(${x} ${y}) scale(${units(module)})" d="${outline}"/>`;
  return html`${letteringOf(content, arrangement)}${whiteOut(code)}${modules}`;
}

export function pictureOf(content: LabelContent, symbol: QrSymbol, label: Size): LabelPicture {
  const { code, module } = arrange(label, symbol.size);
  const pixel = module / Math.ceil((module * LEAST_IMAGE_WIDTH) / label.width);
  const count = (length: number): number => PIXEL_STEP * Math.round(length / pixel / PIXEL_STEP);
  const pixels = { width: count(label.width), height: count(label.height) };
  // The view moves by less than a pixel, to put the code's corner on the grid.
  const view = { x: code.x % pixel, y: code.y % pixel, width: pixels.width * pixel, height: pixels.height * pixel };
  const drawing = [whiteOut(inset(label, -2)), drawLabel(content, symbol, label)];
  return { svg: svgOf(view, drawing, pixels).toString(), pixels };
}
