import { STOCKS, type Box, type Size, type Stock } from './stock';
import { QUIET_ZONE } from './symbol';

export const SMALLEST_MODULE = 0.4;

/** Paper that shifts this far still leaves the whole quiet zone on the label. */
const PAPER_SHIFT = 1.5;
/** All ink stays 3 mm inside. The rest is for letters that overhang. */
const TEXT_MARGIN = 3.8;
const PLACARD_MARGIN = 11;
const CAPTION_OVERHANG = 2;
const NARROWEST_COLUMN = 28;

/** Shares of a label's width and height. */
const CODE_SHARE = 0.56;
const HEADLINE_SHARE = 0.2;
const PLACARD_CODE_SHARE = 0.65;
const PLACARD_HEADLINE_SHARE = 0.16;

/** Below this ratio of width to height, the name runs across the top. */
const LONG_LABEL = 1.3;

/** Where the parts of a label go. Text lines up with the edges of the code's ink. */
export interface Arrangement {
  module: number;
  /** With its quiet zone. */
  code: Box;
  /** Holds the name. Without one, the name heads the column. */
  headline?: Box;
  column: Box;
}

function sideFor({ width, height }: Size, modules: number): number {
  if (height > width) return Math.min(width - 2 * PAPER_SHIFT, height * PLACARD_CODE_SHARE);
  const widest = width - PAPER_SHIFT - NARROWEST_COLUMN - TEXT_MARGIN;
  const highest = height - PAPER_SHIFT - (width / height < LONG_LABEL ? height * HEADLINE_SHARE : PAPER_SHIFT);
  // A dense code takes room from the text before it is refused.
  return Math.min(highest, widest, Math.max(width * CODE_SHARE, modules * SMALLEST_MODULE));
}

/** In whole hundredths of a millimetre. */
function moduleOn(label: Size, symbolSize: number): number {
  const modules = symbolSize + 2 * QUIET_ZONE;
  return Math.floor(Math.round(100 * sideFor(label, modules)) / modules) / 100;
}

export function arrange(label: Size, symbolSize: number): Arrangement {
  const { width, height } = label;
  const module = moduleOn(label, symbolSize);
  const quiet = module * QUIET_ZONE;
  const side = module * symbolSize + 2 * quiet;
  const square = { width: side, height: side };

  if (height > width) {
    const code = { ...square, x: (width - side) / 2, y: Math.round(height * PLACARD_HEADLINE_SHARE) };
    const band = (y: number, end: number): Box => ({ x: code.x + quiet, width: side - 2 * quiet, y, height: end - y });
    return {
      module,
      code,
      headline: band(PLACARD_MARGIN, code.y),
      column: band(code.y + side + CAPTION_OVERHANG, height - PLACARD_MARGIN),
    };
  }

  const hasHeadline = width / height < LONG_LABEL;
  const y = hasHeadline ? height - PAPER_SHIFT - side : (height - side) / 2;
  const code = { ...square, x: PAPER_SHIFT, y };
  const margin = Math.max(TEXT_MARGIN, PAPER_SHIFT + quiet);
  // The right margin gives the text half of what the left one has beyond the least.
  const right = width - (margin + TEXT_MARGIN) / 2;
  const rim = margin - PAPER_SHIFT;
  return {
    module,
    code,
    headline: hasHeadline ? { x: margin, y: margin, width: right - margin, height: y - margin } : undefined,
    column: { x: code.x + side, y: y + rim, width: right - code.x - side, height: side - 2 * rim },
  };
}

export function holds(stock: Stock, symbolSize: number): boolean {
  return moduleOn(stock.label, symbolSize) >= SMALLEST_MODULE;
}

/** The stock that holds this code and is most like the refused one: on the same paper, if any is. */
export function roomierThan(refused: Stock, symbolSize: number): Stock {
  const fitting = STOCKS.filter((stock) => holds(stock, symbolSize));
  // A placard holds the largest code there is.
  return fitting.find(({ page }) => page.name === refused.page.name) ?? (fitting[0] as Stock);
}
