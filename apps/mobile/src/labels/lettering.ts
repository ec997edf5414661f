import { html, isGeneratedCode, type Markup, type MarkupPart } from '@fleetlog/shared';
import { shownCode } from '@/utils/shown-code';
import type { Arrangement } from './arrangement';
import { fitText, type TextBlock } from './fit-text';
import { clustersOf, hasKnownWidth, widthOf } from './glyphs';
import type { Box } from './stock';
import { placed, units, whiteOut } from './svg';

/** A blank label has only a value, and room to write the rest with a marker. */
export interface LabelContent {
  value: string;
  name?: string;
  fleetNumber?: string | null;
}

const CAPTION = 'FLEET NO.';
const CAPTION_TYPE = 1.9;
/** `EQ-` and the first group of its uuid, or the start of any other code: enough to find the unit by typing. */
const BOLD_START = { generated: 11, other: 6 };
/** The column of a small label. Type and spacing grow with a column's area. */
const BASE_AREA = 1700;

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

/** On one line, unless that takes much smaller type than two. */
function fitValue(text: string, room: Box, scale: number): TextBlock {
  const wrapped = fitText(text, 'mono', room, 2.6 * scale);
  const single = fitText(text, 'mono', { ...room, height: 3.2 * scale }, 3.2 * scale);
  return single.lines[0]?.text === text && single.size >= 0.85 * wrapped.size ? single : wrapped;
}

function rule({ x, width }: Box, y: number, scale: number): Markup {
  return html`<rect ${placed({ x, y, width, height: 0.3 * scale })}/>`;
}

/** A frame with its caption set into the top edge, as on a maker's plate. It stands at the foot of the room. */
function numberPlate(
  fleetNumber: string,
  room: Box,
  scale: number,
  leastHeight: number,
): { top: number; drawing: MarkupPart } {
  const [line, side, above, below] = [0.35 * scale, 2 * scale, 2.3 * scale, 0.7 * scale];
  const inside = { width: room.width - 2 * side, height: room.height - above - below };
  const number = fitText(
    fleetNumber,
    'bold',
    inside,
    Math.max(9 * scale, Math.min(inside.height, inside.width / widthOf(fleetNumber, 'bold'))),
  );
  const caption = fitText(CAPTION, 'bold', inside, CAPTION_TYPE * scale);
  const height = Math.max(number.height + above + below, Math.min(room.height, leastHeight));
  const y = room.y + room.height - height;
  const frame = { x: room.x + line / 2, y, width: room.width - line, height };
  const top = y - 0.36 * caption.size;
  const notch = caption.size * widthOf(CAPTION, 'bold') + 1.4 * scale;
  const drawing = [
    html`<rect ${placed(frame)} rx="${units(1.1 * scale)}" fill="none" stroke="#000" stroke-width="${units(line)}"/>`,
    whiteOut({ x: room.x + side - 0.6 * scale, y: top, width: notch, height: caption.height }),
    boldText(caption, room.x + side + 0.1 * scale, top),
    boldText(number, room.x + side, y + (height + above - below - number.height) / 2),
  ];
  return { top, drawing };
}

/** All but the code. The column fills from its foot: the value, the fleet number, then the name in what is left. */
export function letteringOf({ value, name, fleetNumber }: LabelContent, { column, headline }: Arrangement): MarkupPart {
  const scale = Math.sqrt((column.width * column.height) / BASE_AREA);
  const gap = 1.4 * scale;

  const code = fitValue(printable(shownCode(value)), { ...column, height: 0.3 * column.height }, scale);
  const codeTop = column.y + column.height - code.height;
  const foot = codeTop - gap;

  const isBlank = name === undefined;
  const plateHeight = headline ? foot - column.y - scale : 0.44 * (foot - column.y);
  const plateRoom = { ...column, y: foot - plateHeight, height: plateHeight };
  const plate =
    isBlank || fleetNumber
      ? numberPlate(printable(fleetNumber ?? ''), plateRoom, scale, headline ? plateHeight : 0.28 * column.height)
      : { top: foot, drawing: rule(column, foot - 0.3 * scale, scale) };

  const nameRoom = headline ?? { ...column, height: plate.top - gap / 2 - column.y };
  const title = isBlank
    ? fitText('UNIT', 'bold', nameRoom, CAPTION_TYPE * scale)
    : fitText(printable(name), 'bold', nameRoom, headline ? 0.8 * headline.height : 11 * scale);
  return [
    boldText(title, nameRoom.x, nameRoom.y + (headline && !isBlank ? headline.height - title.height : 0)),
    isBlank && rule(nameRoom, nameRoom.y + nameRoom.height - gap, scale),
    plate.drawing,
    valueText(code, column.x, codeTop, BOLD_START[isGeneratedCode(value) ? 'generated' : 'other']),
  ];
}
