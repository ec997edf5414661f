import { z } from 'zod';

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A code point takes one or two UTF-16 units, so most strings need no counting. */
export function fitsIn(text: string, limit: number): boolean {
  return text.length <= limit || (text.length <= 2 * limit && countCharacters(text) <= limit);
}

export function cutTo(text: string, limit: number): string {
  return fitsIn(text, limit)
    ? text
    : Array.from(text.slice(0, 2 * limit))
        .slice(0, limit)
        .join('');
}

export function dropNul(text: string): string {
  return text.includes('\0') ? text.replaceAll('\0', '') : text;
}

const PLAIN_ASCII = /^[ -~]*$/;

const DIGIT = /\p{Nd}/u;

/** Unicode gives each script's digits in an unbroken run from zero. */
function asAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) before++;
  return String(before % 10);
}

/** Letters and digits only, without case or accents: what two spellings of one number share. */
export function looseKey(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase().replace(/[^a-z0-9]/g, '');
  // Going through upper case also joins ı with i and ß with ss.
  return text
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/(?![0-9])\p{Nd}/gu, asAsciiDigit)
    .toLowerCase()
    .replaceAll('ς', 'σ');
}

function tooLong(limit: number): string {
  return `Use at most ${limit} characters.`;
}

/** Text kept as typed, white space included. */
export function prose(limit: number): z.ZodString {
  return z
    .string()
    .overwrite(dropNul)
    .refine((text) => fitsIn(text, limit), tooLong(limit))
    .meta({ maxLength: limit });
}

/** Text without its outer white space. */
export function trimmed(limit: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => dropNul(text).trim())
    .refine((text) => fitsIn(text, limit), tooLong(limit))
    .meta({ maxLength: limit });
}

export function required(limit: number, whenEmpty: string): z.ZodString {
  return trimmed(limit).min(1, whenEmpty);
}

/** A field left blank is stored as null. */
export function blankAsNull(limit: number): z.ZodType<string | null, string | null> {
  return trimmed(limit)
    .nullable()
    .overwrite((text) => (text === '' ? null : text));
}
