/** Arabic, Persian and Thai digits start at a multiple of sixteen; Devanagari and Bengali ones six further on. */
const OTHER_DIGITS = /([٠-٩۰-۹๐-๙])|[०-९০-৯]/g;
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([ ,.]\d{3})+)$/;

/** A number of labels as a keypad anywhere types it. Undefined unless it is whole, and from 1 to `most`. */
export function readCount(typed: string, most: number): number | undefined {
  const text = typed
    .normalize('NFKC')
    .replace(OTHER_DIGITS, (digit, isAligned) => String((digit.charCodeAt(0) % 16) - (isAligned ? 0 : 6)))
    .trim();
  const count = WHOLE_NUMBER.test(text) ? Number(text.replace(/\D/g, '')) : 0;
  return count >= 1 && count <= most ? count : undefined;
}
