import { html, type Markup } from '@fleetlog/shared';
import type { Printout } from '@/services/print.types';
import { labelsPerPage, placeOf, type Stock } from './stock';
import { svgOf, units } from './svg';

/** Left off the foot of each page, where no ink is, so that rounding never spills onto a blank page. */
const FOOT = 2;

/** Each page is one SVG as wide as the paper, because iOS rescales any length that is given in millimetres. */
export function sheetsOf(title: string, labels: Markup[], stock: Stock, firstPlace: number): Printout {
  const perPage = labelsPerPage(stock);
  const pages: Markup[][] = [];
  labels.forEach((label, index) => {
    const place = firstPlace + index;
    const { x, y } = placeOf(stock, place % perPage);
    (pages[Math.floor(place / perPage)] ??= []).push(
      html`<g transform="translate(${units(x)} ${units(y)})">${label}</g>`,
    );
  });

  const { width, height } = stock.page;
  const document = html`<!doctype html>
<meta charset="utf-8">
<title>${title}</title>
<style>
  html, body { margin: 0; }
  svg { display: block; width: 100%; break-inside: avoid; }
  svg + svg { page-break-before: always; }
</style>
${pages.map((page) => svgOf({ x: 0, y: 0, width, height: height - FOOT }, page))}`;
  return { title, document, page: { width, height } };
}
