import { holds, roomierThan, SMALLEST_MODULE } from './arrangement';
import type { LabelContent } from './lettering';
import type { Stock } from './stock';
import { isEncodable, type QrSymbol } from './symbol';

export interface Refusal {
  message: string;
  /** A stock that would do. */
  instead?: Stock;
}

/** Why this label would not scan back to its value, if it would not. */
export function refusalOf({ name, value }: LabelContent, { size }: QrSymbol, stock: Stock): Refusal | undefined {
  if (!isEncodable(value)) {
    return { message: `The code of ${name} has a broken character, which no label can hold. Replace the code.` };
  }
  if (holds(stock, size)) return undefined;
  const instead = roomierThan(stock, size);
  const cause = `The code of ${name} is too long for this size: its squares would be under ${SMALLEST_MODULE} mm.`;
  return { message: `${cause} It fits on ${instead.name}.`, instead };
}
