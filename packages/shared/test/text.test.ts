import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fitsIn, html, looseKey } from '../src';

fc.configureGlobal({ seed: 1, numRuns: 500 });

describe('a loose key', () => {
  test.each([
    ['KX-91/204', 'kx 91 204'],
    ['Yükleyici İ-7', 'YUKLEYICI i7'],
    ['KIRICI', 'kırıcı'],
    ['STRAẞE', 'straße'],
    ['ΟΔΟΣ 5', 'οδός-5'],
    ['Погрузчик', 'ПОГРУЗЧИК'],
    ['ＬＤ－７', 'ld7'],
    ['装载机 7', '装载机７'],
    ['LD-٧٠٩', 'LD ७०९'],
    ['۴۲', '42'],
  ])('joins %s with %s', (one, other) => {
    expect(looseKey(one)).toBe(looseKey(other));
    expect(looseKey(one)).not.toBe('');
  });

  test('keeps different letters and digits apart', () => {
    expect(new Set(['LD7', 'LD8', 'LD07', 'LDO7', '装载机', '挖掘机', '٧', '٨'].map(looseKey)).size).toBe(8);
  });

  test('of every letter is the same in either case, composed or not, and is its own key', () => {
    const letters = Array.from({ length: 0x1f000 }, (_, point) => String.fromCodePoint(point)).filter((character) =>
      /[\p{LC}\p{N}]/u.test(character),
    );
    const spellings = (letter: string) => [
      letter.toUpperCase(),
      letter.toLowerCase(),
      letter.normalize('NFD'),
      looseKey(letter),
    ];
    expect(letters.filter((letter) => spellings(letter).some((other) => looseKey(other) !== looseKey(letter)))).toEqual(
      [],
    );
  });

  test('of a text holds the key of each of its words', () => {
    const word = fc.string({ unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.string()) });
    fc.assert(
      fc.property(word, fc.constantFrom(' ', '-', '\u2013', '\r\n', '\x1d'), word, (first, separator, second) => {
        expect(looseKey(first + separator + second)).toBe(looseKey(first) + looseKey(second));
      }),
    );
  });
});

test('a limit counts code points', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(12), (text, limit) => {
      expect(fitsIn(text, limit)).toBe([...text].length <= limit);
    }),
  );
});

describe('html', () => {
  const CHARACTERS = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

  test('lets no text open a tag or end an attribute, and loses none of it', () => {
    const text = fc.string({ unit: fc.oneof(fc.constantFrom(...'&<>"\'', '&amp;', '$&'), fc.string()) });
    fc.assert(
      fc.property(text, (typed) => {
        const source = String(html`${typed}`);
        expect(source).not.toMatch(/[<>"']/);
        expect(source.replace(/&[^;]*;/g, (entity) => CHARACTERS[entity as '&amp;'])).toBe(typed);
      }),
    );
  });

  test('escapes nested parts once, keeps 0, and leaves out what is absent', () => {
    const items = ['A & B', 0].map((text) => html`<li>${text}</li>`);
    expect(String(html`<ul>${items}${[null, undefined, false, ['<']]}</ul>`)).toBe(
      '<ul><li>A &amp; B</li><li>0</li>&lt;</ul>',
    );
  });
});
