/**
 * Labels use the device's own fonts, since a phone's printer waits for no other, and a phone cannot measure
 * text before it draws it. So widths, in ems, come from here: Arial Bold's, and a generous guess at the rest.
 */
const ARIAL_BOLD: [number, string][] = [
  [0.238, "'"],
  [0.278, ' ,./I\\ijl|ı’'],
  [0.333, '!()-:;[]`ft'],
  [0.389, '*r{}'],
  [0.474, '"'],
  [0.5, 'z'],
  [0.556, '#$0123456789J_aceksvxy–'],
  [0.584, '+<=>^~×'],
  [0.611, '?FLTZbdghnopquøß'],
  [0.667, 'EPSVXY'],
  [0.722, '&ABCDHKNRU'],
  [0.778, 'GOQwØ'],
  [0.833, 'M'],
  [0.889, '%mæ'],
  [0.944, 'W'],
  [0.975, '@'],
];
const KNOWN = new Map(ARIAL_BOLD.flatMap(([width, letters]) => Array.from(letters, (letter) => [letter, width])));

const GUESSES: [number, RegExp][] = [
  [0, /[\p{Mn}\p{Me}\p{Cf}]/u],
  [1.1, /[ЖМФШЩЫЮЉЊЂЋЪљњжмфшщыюωπψ]/],
  [0.7, /[ά-ώа-џא-ת]/],
  [0.83, /[Ά-ΫЀ-Я]/],
  // Arabic: four letters are wide, and the others narrow as they join.
  [1.25, /[\u0633-\u0636]/],
  [0.8, /[\u0600-\u06ff]/],
  // Devanagari, Thai and Lao.
  [0.85, /[\u0900-\u097f]|[\u0e00-\u0eff]/],
  // From Tamil to Sinhala, and Myanmar.
  [1.5, /[\u0b80-\u0dff\u1000-\u109f]/],
  // Symbols and emoji.
  [1.4, /[\u2300-\u23ff\u2600-\u2bff\u{10000}-\u{1ffff}]/u],
];
const FULL_WIDTH = 1.05;
const FIXED_WIDTH = 0.605;

const PLAIN = /^[ -~]*$/;

/** What a line must not break inside: a flag, a letter with its Thai vowel, conjunct or marks, a joined emoji. */
const CLUSTER = /[\u{1f1e6}-\u{1f1ff}]{2}|[\u0e40-\u0e44]?[^](?:\u094d\p{L}|\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;

export function clustersOf(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}

/** ASCII, which is no taller than its capitals. */
export function isPlain(text: string): boolean {
  return PLAIN.test(text);
}

function knownWidth(character: string): number | undefined {
  return KNOWN.get(character) ?? KNOWN.get(character.normalize('NFD').charAt(0));
}

export function hasKnownWidth(text: string): boolean {
  return Array.from(text).every(knownWidth);
}

function boldWidth(character: string): number {
  return knownWidth(character) ?? GUESSES.find(([, script]) => script.test(character))?.[0] ?? FULL_WIDTH;
}

function monoWidth(character: string): number {
  const guess = character <= '~' ? FIXED_WIDTH : boldWidth(character);
  return guess && Math.max(guess, FIXED_WIDTH);
}

const FACES = { bold: boldWidth, mono: monoWidth };
export type Face = keyof typeof FACES;

export function widthOf(text: string, face: Face): number {
  let width = 0;
  for (const character of text) width += FACES[face](character);
  return width;
}
