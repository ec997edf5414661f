import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { codeSchema, isGeneratedCode, readCode } from '../src';
import cases from './fixtures/qr-cases.json';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const padding = fc.string({ unit: fc.constantFrom(' ', '\t', '\r', '\n', '\0', '\u00a0', '\ufeff') });
const anyText = fc.string({ unit: 'binary' });

test.each(cases)('$why', ({ scanned, stored }) => {
  expect(readCode(scanned)).toMatchObject(stored === null ? { kind: 'refused' } : { kind: 'code', value: stored });
  expect(codeSchema.safeParse(scanned).data ?? null).toBe(stored);
});

describe('reading a code', () => {
  test('drops NUL and outer white space, and keeps all else exactly', () => {
    fc.assert(
      fc.property(padding, anyText, padding, (before, text, after) => {
        const value = `a${text.replaceAll('\0', '')}Z`;
        expect(readCode(`${before}a\0${text}Z${after}`)).toEqual({ kind: 'code', value });
        expect(readCode(value)).toEqual({ kind: 'code', value });
      }),
    );
  });

  test('ignores letter case in a generated value, and in no other', () => {
    fc.assert(
      fc.property(fc.mixedCase(fc.uuid().map((uuid) => `EQ-${uuid}`)), (typed) => {
        expect(isGeneratedCode(typed)).toBe(true);
        expect(readCode(typed)).toMatchObject({ value: `EQ-${typed.slice(3).toLowerCase()}` });
        for (const other of [`${typed}A`, `${typed}\nA`, typed.slice(0, -1)]) {
          expect(readCode(other)).toMatchObject({ value: other });
        }
      }),
    );
  });

  test.each(['A', '装', '🚜'])('counts %s as one character, and cuts nothing short', (character) => {
    expect(readCode(` ${character.repeat(200)}\0\n`)).toEqual({ kind: 'code', value: character.repeat(200) });
    expect(readCode(character.repeat(201))).toEqual({ kind: 'refused', reason: 'too-long' });
  });

  test('refuses padding alone as empty', () => {
    fc.assert(
      fc.property(padding, (text) => void expect(readCode(text)).toEqual({ kind: 'refused', reason: 'empty' })),
    );
  });
});
