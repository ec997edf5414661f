/** All lengths in this folder are millimetres, unless they say otherwise. */
export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

export interface Stock {
  id: string;
  name: string;
  /** What one page of it is called. */
  medium: 'sheet' | 'roll' | 'page';
  page: Size & { name?: string };
  /** The first label on a page. */
  label: Box;
  columns: number;
  rows: number;
  /** From one column to the next. Rows touch. */
  pitch: number;
}

const A4 = { name: 'A4', width: 210, height: 297 };
const LETTER = { name: 'Letter', width: 215.9, height: 279.4 };
const PLACARD_MARGIN = 15;

const A4_PAIRS = { page: A4, x: 4.67, width: 99.06, pitch: 101.6 };
const LETTER_PAIRS = { page: LETTER, x: 3.96, width: 101.6, pitch: 106.36 };
const ONE_A_PAGE = { columns: 1, rows: 1, pitch: 0 };

type Shape = Omit<Stock, 'id' | 'name'>;

function sheet({ page, pitch, ...across }: typeof A4_PAIRS, rows: number, down: Pick<Box, 'y' | 'height'>): Shape {
  return { medium: 'sheet', page, label: { ...across, ...down }, columns: 2, rows, pitch };
}

function roll(page: Size): Shape {
  return { medium: 'roll', page, label: { x: 0, y: 0, ...page }, ...ONE_A_PAGE };
}

function placard(page: Size): Shape {
  return { medium: 'page', page, label: inset(page, PLACARD_MARGIN), ...ONE_A_PAGE };
}

export function inset({ width, height }: Size, edge: number): Box {
  return { x: edge, y: edge, width: width - 2 * edge, height: height - 2 * edge };
}

const USUAL_A4: Stock = { id: 'L7165', name: 'Avery L7165', ...sheet(A4_PAIRS, 4, { y: 13.04, height: 67.73 }) };
const USUAL_LETTER: Stock = {
  id: '5163',
  name: 'Avery 5163, 5523',
  ...sheet(LETTER_PAIRS, 5, { y: 12.7, height: 50.8 }),
};

export const STOCKS: Stock[] = [
  USUAL_A4,
  { id: 'L7163', name: 'Avery L7163, heavy-duty L7063', ...sheet(A4_PAIRS, 7, { y: 15.15, height: 38.1 }) },
  { id: '5164', name: 'Avery 5164, 5524', ...sheet(LETTER_PAIRS, 3, { y: 12.7, height: 84.67 }) },
  USUAL_LETTER,
  { id: 'brother', name: 'Brother roll, 62 × 100', ...roll({ width: 100, height: 62 }) },
  { id: 'zebra', name: 'Zebra roll, 4 × 2 in', ...roll({ width: 101.6, height: 50.8 }) },
  { id: 'placard-a4', name: 'Placard, A4', ...placard(A4) },
  { id: 'placard-letter', name: 'Placard, Letter', ...placard(LETTER) },
];

const USES_LETTER = /-(US|CA|MX|CL|CO|PH)\b/;

/** The remembered stock, or else a common sheet of the paper that is sold where the user is. */
export function stockOf(id: string | undefined, locale: string): Stock {
  return STOCKS.find((stock) => stock.id === id) ?? (USES_LETTER.test(locale) ? USUAL_LETTER : USUAL_A4);
}

export function labelsPerPage({ columns, rows }: Stock): number {
  return columns * rows;
}

/** Places count from 0, along each row and then down. */
export function placeOf({ label, columns, pitch }: Stock, place: number): Box {
  return { ...label, x: label.x + (place % columns) * pitch, y: label.y + Math.floor(place / columns) * label.height };
}

export function pagesFor(stock: Stock, count: number, firstPlace: number): number {
  return Math.ceil((firstPlace + count) / labelsPerPage(stock));
}
