import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { arrange, holds } from '@/labels/arrangement';
import { readCount } from '@/labels/count';
import { fitText } from '@/labels/fit-text';
import { widthOf } from '@/labels/glyphs';
import { pictureOf } from '@/labels/label';
import { refusalOf } from '@/labels/refusal';
import { stockOf, STOCKS } from '@/labels/stock';
import { symbolOf } from '@/labels/symbol';
import { fileNameOf } from '@/utils/file-name';

fc.configureGlobal({ seed: 7163, numRuns: 300 });

const CODE = 'EQ-3f2a9c1e-7b4d-4e8a-9c05-d1e6f7a8b9c0';
const SYMBOL_SIZES = Array.from({ length: 40 }, (_, index) => 21 + 4 * index);
const PAIRINGS = STOCKS.flatMap((stock) => SYMBOL_SIZES.map((size) => ({ stock, size })));
const ACCEPTED = PAIRINGS.filter(({ stock, size }) => holds(stock, size));
const HAIR = 1e-6;

const wording = (maxLength) =>
  fc
    .string({ unit: fc.constantFrom(...'WWMmi1 -&<Ж装ணصé🚜'), minLength: 1, maxLength, size: 'max' })
    .filter((text) => text.trim());
const linesOf = (text, room, largest) => fitText(text, 'bold', room, largest).lines.map((line) => line.text);
const edgeGap = ({ x, y, width, height }, label) => Math.min(x, y, label.width - x - width, label.height - y - height);
const gapBetween = (a, b) =>
  Math.max(a.x - b.x - b.width, b.x - a.x - a.width, a.y - b.y - b.height, b.y - a.y - a.height);

describe('on every stock, for a code of every size', () => {
  test('paper shifted by 1.5 mm keeps the whole quiet zone, and ink stays 3 mm inside and off the code', () => {
    for (const { stock, size } of ACCEPTED) {
      const { module, code, column, headline = column } = arrange(stock.label, size);
      expect(module).toBeGreaterThanOrEqual(0.4);
      expect(code.width).toBeCloseTo(module * (size + 8));
      expect(edgeGap(code, stock.label)).toBeGreaterThan(1.5 - HAIR);
      for (const text of [column, headline]) {
        expect(edgeGap(text, stock.label)).toBeGreaterThan(3);
        expect(gapBetween(text, code)).toBeGreaterThan(-HAIR);
      }
    }
  });

  test('a refusal names a stock that does fit', () => {
    const refused = PAIRINGS.filter((pairing) => !ACCEPTED.includes(pairing));
    expect(refused.length).toBeGreaterThan(0);
    for (const { stock, size } of refused) {
      const { message, instead } = refusalOf({ name: 'Loader 7', value: 'x' }, { size }, stock);
      expect(arrange(instead.label, size).module).toBeGreaterThanOrEqual(0.4);
      expect(message).toContain(instead.name);
      if (stock.page.name) expect(instead.page.name).toBe(stock.page.name);
    }
  });

  test('a name is never cut short, whatever stands beside it', () => {
    const names = fc.oneof(
      wording(80),
      fc.constantFrom(...'W装ண🚜').map((letter) => letter.repeat(80)),
    );
    const property = (name, fleetNumber, value, { stock, size }) => {
      const { svg } = pictureOf({ name, fleetNumber, value }, { size, outline: '' }, stock.label);
      const printed = svg
        .replace(/<[^>]*>| /g, '')
        .replaceAll('&lt;', '<')
        .replaceAll('&amp;', '&');
      expect(printed).toContain(`${name.replaceAll(' ', '')}FLEETNO.`);
    };
    fc.assert(fc.property(names, wording(120), wording(200), fc.constantFrom(...ACCEPTED), property));
  });

  test('any text at all makes a well-formed drawing', () => {
    const anyUnit = fc.oneof(
      fc.integer({ min: 0, max: 0xffff }),
      fc.constantFrom(7, 0x20, 0x3c, 0x200d, 0xd83d, 0xffff),
    );
    const text = fc.string({ unit: anyUnit.map((code) => String.fromCharCode(code)), minLength: 1 });
    const property = (name, fleetNumber, value, { stock, size }) => {
      const { svg } = pictureOf({ name, fleetNumber, value }, { size, outline: '' }, stock.label);
      expect(svg).not.toMatch(/[\p{Cc}\p{Cs}\ufffe\uffff]|NaN|Infinity/u);
      expect(svg).not.toMatch(/<(?!\/?(svg|g|rect|text|tspan|path)\b)/);
    };
    fc.assert(fc.property(text, text, text, fc.constantFrom(...ACCEPTED), property));
  });
});

describe('fitting text', () => {
  test('no line leaves its room', () => {
    const rooms = fc.record({ width: fc.integer({ min: 20, max: 150 }), height: fc.integer({ min: 3, max: 40 }) });
    const property = (text, face, room) => {
      const { size, height, lines } = fitText(text, face, room, 12);
      expect(height).toBeLessThan(room.height + HAIR);
      for (const line of lines) expect(size * widthOf(line.text, face)).toBeLessThanOrEqual(room.width);
    };
    fc.assert(fc.property(wording(200), fc.constantFrom('bold', 'mono'), rooms, property));
  });

  test('a short name shrinks a little before it wraps, and a long one wraps between words', () => {
    const room = { width: 36, height: 30 };
    expect(linesOf('Loader 7', room, 11)).toEqual(['Loader 7']);
    expect(linesOf('Komatsu PC210 excavator', room, 11)).toEqual(['Komatsu', 'PC210', 'excavator']);
  });

  test('no line breaks inside a letter with marks, a flag or a joined emoji', () => {
    for (const cluster of ['e\u0323\u0302', '🇹🇷', '👷🏽‍♀️']) {
      const lines = linesOf(cluster.repeat(20), { width: 23, height: 40 }, 11);
      expect(lines.length).toBeGreaterThan(1);
      expect(lines.map((line) => line.replaceAll(cluster, '')).join('')).toBe('');
    }
  });

  test('what cannot fit ends in an ellipsis', () => {
    expect(linesOf('8'.repeat(120), { width: 20, height: 2 }, 11)).toEqual([expect.stringMatching(/^8+…$/)]);
  });
});

test('a generated value is printed whole on every stock, with its first group bold', () => {
  for (const { label } of STOCKS) {
    const { svg } = pictureOf({ value: CODE }, symbolOf(CODE), label);
    expect(svg).toContain('<tspan font-weight="bold">EQ-3f2a9c1e</tspan>');
    expect(svg.replace(/<[^>]*>/g, '')).toContain(CODE);
  }
});

test('until a size is chosen, or if it is no longer offered, the paper is the one sold where the user is', () => {
  const papers = ['en-US', 'fr-CA', 'en-AU', 'tr'].map((locale) => stockOf(undefined, locale).page.name);
  expect(papers).toEqual(['Letter', 'Letter', 'A4', 'A4']);
  expect(['zebra', 'withdrawn'].map((id) => stockOf(id, 'de-DE').id)).toEqual(['zebra', 'L7165']);
});

test('a count is read as any keypad types it, and nothing else is guessed at', () => {
  const read = (texts) => texts.map((text) => readCount(text, 2000));
  expect(read([' 24 ', '024', '２４', '٢٤', '۲۴', '२४', '২৪', '๒๔'])).toEqual(Array(8).fill(24));
  expect(read(['2,000', '2.000', '2\u202f000'])).toEqual(Array(3).fill(2000));
  expect(read(['', '0', '-3', '2.5', '0.500', '1e3', '0x10', 'ten', '2001'])).toEqual(Array(9).fill(undefined));
});

test('a file name keeps the letters of any script, and nothing that a path could misread', () => {
  expect(['Label 装载机 7', '../A & B <7>', '???'].map(fileNameOf)).toEqual(['Label-装载机-7', 'A-B-7', 'Untitled']);
  const property = (title) => {
    expect(fileNameOf(title)).toMatch(/^[^\p{C}\s./\\:*?"<>|%#]+$/u);
    expect(Buffer.byteLength(`${fileNameOf(title)}.pdf`)).toBeLessThanOrEqual(255);
  };
  fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 600, size: 'max' }), property));
});
