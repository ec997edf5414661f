import { clustersOf, isPlain, widthOf, type Face } from './glyphs';
import type { Size } from './stock';

/** Five points: the least that a 203 dpi printer keeps legible. */
const SMALLEST_TYPE = 1.8;

const SHRINK = 0.95;
/** Text that wraps has at most this share of its largest size, and must gain this much over a single line. */
const WRAPS_FROM = 0.75;
const WORTH_WRAPPING = 1.25;
/** A word is split only when it would otherwise be smaller than this share. */
const SPLITS_FROM = 0.36;
/** For a device whose stand-in for Arial runs a little wider. */
const USABLE_WIDTH = 0.97;

/** In ems. Accents and other scripts reach further above and below the baseline. */
const PLAIN_LINE = { rise: 0.73, drop: 0.21, leading: 1.14 };
const TALL_LINE = { rise: 1.05, drop: 0.4, leading: 1.3 };

/** A word with the space or dash that ends it, or one character of a script that has no spaces. */
const WORD = /[\u3040-\u9fff]\p{M}* ?|[^ \u3040-\u9fff-]*(?:-+ ?| )|[^ \u3040-\u9fff-]+/gu;

/** As wide as its room, and as high as its lines. */
export interface TextBlock extends Size {
  size: number;
  /** Baselines count from the top of the block. */
  lines: { text: string; baseline: number }[];
}

interface Piece {
  text: string;
  width: number;
  /** A space that ends a line takes no room. */
  widthAtEnd: number;
}

function measured(texts: string[], face: Face): Piece[] {
  return texts.map((text) => {
    const width = widthOf(text, face);
    return { text, width, widthAtEnd: text.endsWith(' ') ? width - widthOf(' ', face) : width };
  });
}

function wrap(pieces: Piece[], ems: number): string[] {
  const lines: string[] = [];
  let used = Infinity;
  for (const { text, width, widthAtEnd } of pieces) {
    if (widthAtEnd > 0 ? used + widthAtEnd > ems : lines.length === 0) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += text;
    used += width;
  }
  return lines.map((line) => line.trim());
}

/** The height in which `fitText` is sure to keep all of this text. A line may end two ems short. */
export function leastHeightOf(text: string, face: Face, width: number): number {
  const lines = Math.ceil(widthOf(text, face) / ((width * USABLE_WIDTH) / SMALLEST_TYPE - 2));
  return SMALLEST_TYPE * (TALL_LINE.rise + (lines - 1) * TALL_LINE.leading + TALL_LINE.drop);
}

/** Sets the text as large as the room allows. What does not fit in the smallest type ends in an ellipsis. */
export function fitText(text: string, face: Face, room: Size, largest: number): TextBlock {
  const { rise, drop, leading } = isPlain(text) ? PLAIN_LINE : TALL_LINE;
  const emsAt = (size: number): number => (room.width * USABLE_WIDTH) / size;
  const linesAt = (size: number): number => Math.floor((room.height / size - rise - drop) / leading) + 1;
  const block = (size: number, lines: string[]): TextBlock => ({
    size,
    width: room.width,
    height: size * (rise + (lines.length - 1) * leading + drop),
    lines: lines.map((line, index) => ({ text: line, baseline: size * (rise + index * leading) })),
  });

  const words = measured(text.match(WORD) ?? [], face);
  const oneLine = Math.min(largest, emsAt(1) / widthOf(text, face), room.height / (rise + drop));
  const leastWrapped = oneLine < SMALLEST_TYPE ? SMALLEST_TYPE : oneLine * WORTH_WRAPPING;
  for (let size = largest * WRAPS_FROM; size > leastWrapped; size *= SHRINK) {
    const ems = emsAt(size);
    const isTooLong = ({ widthAtEnd }: Piece): boolean => widthAtEnd > ems;
    // A code's value is not made of words, so it breaks wherever it must.
    if (face === 'bold' && size > SPLITS_FROM * largest && words.some(isTooLong)) continue;
    const pieces = words.flatMap((word) => (isTooLong(word) ? measured(clustersOf(word.text), face) : word));
    const lines = wrap(pieces, ems);
    if (lines.length <= linesAt(size)) return block(size, lines);
  }
  if (oneLine >= SMALLEST_TYPE) return block(oneLine, text ? [text] : []);

  const packed = (part: string, ems: number): string[] => wrap(measured(clustersOf(part), face), ems);
  const lines = packed(text, emsAt(SMALLEST_TYPE));
  const most = Math.max(1, linesAt(SMALLEST_TYPE));
  if (lines.length <= most) return block(SMALLEST_TYPE, lines);
  const [last = ''] = packed(lines[most - 1] ?? '', emsAt(SMALLEST_TYPE) - widthOf('…', face));
  return block(SMALLEST_TYPE, [...lines.slice(0, most - 1), `${last}…`]);
}
