import { z } from 'zod';
import { LIMITS } from '../limits';
import { dropNul, fitsIn } from '../text';

export const GENERATED_PREFIX = 'EQ-';
const GENERATED_FORM = /^EQ-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export type CodeRefusal = 'empty' | 'too-long';
export type CodeReading = { kind: 'code'; value: string } | { kind: 'refused'; reason: CodeRefusal };

export const CODE_REFUSALS: Record<CodeRefusal, string> = {
  empty: 'This code is empty.',
  'too-long': `This code is too long: a code can have at most ${LIMITS.code} characters.`,
};

export function generatedCode(uuid: string): string {
  return GENERATED_PREFIX + uuid.toLowerCase();
}

export function isGeneratedCode(value: string): boolean {
  return GENERATED_FORM.test(value);
}

/** The one path from scanned or typed text to the value that is stored and looked up. */
export function readCode(text: string): CodeReading {
  const value = dropNul(text).trim();
  if (value === '') return { kind: 'refused', reason: 'empty' };
  if (!fitsIn(value, LIMITS.code)) return { kind: 'refused', reason: 'too-long' };
  return { kind: 'code', value: isGeneratedCode(value) ? generatedCode(value.slice(GENERATED_PREFIX.length)) : value };
}

export const codeSchema = z.string().transform((input, context) => {
  const reading = readCode(input);
  if (reading.kind === 'code') return reading.value;
  context.issues.push({ code: 'custom', message: CODE_REFUSALS[reading.reason], input });
  return z.NEVER;
});
