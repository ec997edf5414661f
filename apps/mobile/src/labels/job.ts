import type { Equipment, Markup } from '@fleetlog/shared';
import { drawLabel } from './label';
import type { LabelContent } from './lettering';
import { refusalOf } from './refusal';
import type { Stock } from './stock';
import { symbolOf, type QrSymbol } from './symbol';

/** How long a job may keep the screen from drawing and taking presses. */
const SLICE_MS = 40;

export interface LabelOrder {
  /** The labels whose codes exist already. */
  ready: LabelContent[];
  /** How many there will be in all. */
  count: number;
  /** Makes the missing codes and gives every label. A job that is refused or cancelled before then makes none. */
  complete: () => LabelContent[] | Promise<LabelContent[]>;
}

export interface JobWatcher {
  signal: AbortSignal;
  onProgress: (done: number, total: number) => void;
}

/** For `flatMap`: a unit that is gone, or has no code, has no label. */
export function labelOf(unit: Equipment | undefined): LabelContent[] {
  return unit?.qrValue ? [{ value: unit.qrValue, name: unit.name, fleetNumber: unit.fleetNumber }] : [];
}

/** Undefined if cancelled. Throws if any label is refused, naming a stock that holds them all. */
export async function drawOrder(
  { ready, count, complete }: LabelOrder,
  stock: Stock,
  { signal, onProgress }: JobWatcher,
): Promise<Markup[] | undefined> {
  const symbols = new Map<string, QrSymbol>();
  let done = 0;
  let sliceEnd = Date.now() + SLICE_MS;

  async function encodeEach(
    contents: LabelContent[],
    then?: (content: LabelContent, symbol: QrSymbol) => void,
  ): Promise<void> {
    let worst: { size: number; message: string } | undefined;
    for (const content of contents) {
      if (Date.now() >= sliceEnd) {
        onProgress(done, ready.length + count);
        await new Promise((resolve) => setTimeout(resolve));
        sliceEnd = Date.now() + SLICE_MS;
      }
      if (signal.aborted) return;
      const symbol = symbols.get(content.value) ?? symbolOf(content.value);
      symbols.set(content.value, symbol);
      const refusal = refusalOf(content, symbol, stock);
      if (!refusal) then?.(content, symbol);
      else if (symbol.size > (worst?.size ?? 0)) worst = { size: symbol.size, message: refusal.message };
      done++;
    }
    if (worst) throw new Error(worst.message);
  }

  await encodeEach(ready);
  if (signal.aborted) return undefined;
  const labels: Markup[] = [];
  await encodeEach(await complete(), (content, symbol) => labels.push(drawLabel(content, symbol, stock.label)));
  return signal.aborted ? undefined : labels;
}
