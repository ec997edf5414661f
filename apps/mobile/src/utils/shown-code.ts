const CONTROL_PICTURES = 0x2400;

/** A code on one line, for people to read. Separators that have no shape are given one. */
export function shownCode(value: string): string {
  return value
    .replace(/\r\n|[\r\n]/g, ' ↵ ')
    .replace(/[^ -\uffff]/g, (control) => String.fromCharCode(CONTROL_PICTURES + control.charCodeAt(0)));
}
