import { html, isGeneratedCode, type Markup, type MarkupPart } from '@fleetlog/shared';
import { shownCode } from '@/utils/shown-code';
import type { Arrangement } from './arrangement';
import { fitText, leastHeightOf, type TextBlock } from './fit-text';
import { clustersOf, hasKnownWidth, widthOf } from './glyphs';
import type { Box } from './stock';
import { placed, units, whiteOut } from './svg';

/** A blank label has only a value, and room to write the rest with a marker. */
export interface LabelContent {
  value: string;
  name?: string;
  fleetNumber?: string | null;
}

interface Part {
  top: number;
  drawing: MarkupPart;
}

/** `EQ-` and the first group of its uuid, or the start of any other code: enough to find the unit by typing. */
const BOLD_START = { generated: 11, other: 6 };
/** The column of a small label. Type and spacing grow with a column's area. */
const BASE_AREA = 1700;
/** The most of a column that the value takes, and the most of the rest that the fleet number does. */
const VALUE_SHARE = 0.3;
const NUMBER_SHARE = 0.44;

/** One line, with nothing that XML forbids. */
function printable(text: string): string {
  return text
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .replace(/[\p{Cs}\ufffe\uffff]/gu, '\ufffd')
    .trim();
}

/**
 * A line of known width is told to take it, so it fits even where a wider font stands in for Arial.
 * Any other states the room that it has, which browsers ignore and Android needs (see `LabelDrawing`).
 */
function boldText({ size, width, lines }: TextBlock, x: number, top: number): Markup[] {
  return lines.map(({ text, baseline }) => {
    const extent = hasKnownWidth(text)
      ? html`textLength="${units(size * widthOf(text, 'bold'))}" lengthAdjust="spacingAndGlyphs"`
      : html`width="${units(width)}"`;
    return html`<text x="${units(x)}" y="${units(top + baseline)}" font-size="${units(size)}" font-weight="bold" ${extent}><tspan>${text}</tspan></text>`;
  });
}

function valueText({ size, lines }: TextBlock, x: number, top: number, boldCount: number): Markup[] {
  return lines.map(({ text, baseline }, index) => {
    const start = index === 0 ? clustersOf(text).slice(0, boldCount).join('') : '';
    const rest = text.slice(start.length);
    const spans = [start && html`<tspan font-weight="bold">${start}</tspan>`, rest && html`<tspan>${rest}</tspan>`];
    return html`<text x="${units(x)}" y="${units(top + baseline)}" font-size="${units(size)}" font-family="Menlo, Consolas, monospace">${spans}</text>`;
  });
}

/** A frame with its caption set into the top edge, as on a maker's plate. It stands at the foot of its room. */
function framed(caption: string, text: string, room: Box & { leastHeight?: number }, scale: number): Part {
  const [line, side, above, below] = [0.35 * scale, 2 * scale, 2.3 * scale, 0.7 * scale];
  const inside = { width: room.width - 2 * side, height: room.height - above - below };
  const filling = Math.min(inside.height, inside.width / widthOf(text, 'bold'));
  const entry = fitText(text, 'bold', inside, Math.max(9 * scale, filling));
  const legend = fitText(caption, 'bold', inside, 1.9 * scale);
  const height = Math.max(entry.height + above + below, Math.min(room.height, room.leastHeight ?? Infinity));
  const y = room.y + room.height - height;
  const frame = { x: room.x + line / 2, y, width: room.width - line, height };
  const top = y - 0.36 * legend.size;
  const notch = legend.size * widthOf(caption, 'bold') + 1.4 * scale;
  const drawing = [
    html`<rect ${placed(frame)} rx="${units(1.1 * scale)}" fill="none" stroke="#000" stroke-width="${units(line)}"/>`,
    whiteOut({ x: room.x + side - 0.6 * scale, y: top, width: notch, height: legend.height }),
    boldText(legend, room.x + side + 0.1 * scale, top),
    boldText(entry, room.x + side, y + (height + above - below - entry.height) / 2),
  ];
  return { top, drawing };
}

/** Stands in for the frame on the label of a unit with no fleet number. */
function ruled({ x, y, width, height }: Box, scale: number): Part {
  const top = y + height - 0.3 * scale;
  return { top, drawing: html`<rect ${placed({ x, y: top, width, height: 0.3 * scale })}/>` };
}

function nameText(name: string | undefined, room: Box, isHeadline: boolean, scale: number): MarkupPart {
  if (name === undefined) return framed('UNIT', '', { ...room, height: room.height - scale }, scale).drawing;
  const block = fitText(name, 'bold', room, isHeadline ? 0.8 * room.height : 11 * scale);
  return boldText(block, room.x, room.y + (isHeadline ? room.height - block.height : 0));
}

/** All but the code. The column fills from its foot: the value, the fleet number, then the name in what is left. */
export function letteringOf(content: LabelContent, { column, headline }: Arrangement): MarkupPart {
  const name = content.name && printable(content.name);
  const fleetNumber = printable(content.fleetNumber ?? '');
  const scale = Math.sqrt((column.width * column.height) / BASE_AREA);
  // The other two are cut short before the name is.
  const forName = headline ? 0 : leastHeightOf(name ?? '', 'bold', column.width) + 2 * scale;
  const spare = column.height - forName;

  const valueRoom = { ...column, height: Math.min(VALUE_SHARE * column.height, 0.45 * spare) };
  const value = fitText(printable(shownCode(content.value)), 'mono', valueRoom, 3.5 * scale);
  const valueTop = column.y + column.height - value.height;

  const above = valueTop - 1.4 * scale - column.y;
  const height = headline ? above : Math.min(NUMBER_SHARE * above, above - forName);
  const room = {
    ...column,
    y: column.y + above - height,
    height,
    leastHeight: headline ? height : 0.28 * column.height,
  };
  const number = name === undefined || fleetNumber ? framed('FLEET NO.', fleetNumber, room, scale) : ruled(room, scale);

  return [
    nameText(name, headline ?? { ...column, height: number.top - scale - column.y }, Boolean(headline), scale),
    number.drawing,
    valueText(value, column.x, valueTop, BOLD_START[isGeneratedCode(content.value) ? 'generated' : 'other']),
  ];
}
