import { create } from 'zustand';
import { stockOf, type Stock } from '@/labels/stock';
import { readPreference, rememberPreference } from '@/services/preferences.service';

const { locale } = Intl.DateTimeFormat().resolvedOptions();

export const useLabelStock = create<{ stock: Stock }>(() => ({ stock: stockOf(undefined, locale) }));

// Read at start, so that no label screen opens on one size and then jumps to another.
readPreference('labelStock').then(
  (id) => useLabelStock.setState({ stock: stockOf(id, locale) }),
  () => undefined,
);

export function chooseStock(stock: Stock): void {
  useLabelStock.setState({ stock });
  void rememberPreference('labelStock', stock.id);
}
