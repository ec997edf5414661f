import { counted } from '@/utils/wording';
import { labelsPerPage, pagesFor, type Stock } from './stock';

export function describeStock(stock: Stock): string {
  const { label, page, medium } = stock;
  const use = {
    sheet: `${labelsPerPage(stock)} on ${page.name}`,
    roll: 'label printer',
    page: 'scan from the ground',
  }[medium];
  return `${Math.round(label.width)} × ${Math.round(label.height)} mm · ${use}`;
}

export function describeJob(stock: Stock, count: number, firstPlace: number): string {
  const labels = counted(count, 'label');
  return stock.medium === 'sheet' ? `${labels} on ${counted(pagesFor(stock, count, firstPlace), 'sheet')}` : labels;
}
