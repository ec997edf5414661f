import fc from 'fast-check';
import { expect, test } from 'vitest';
import { durationText, positionText, recordDocument } from '../src/document';

const TIME = '2025-03-04T05:06:00.000Z';
const PHOTO = { id: 'p', kind: 'photo', durationS: null };
const VIDEO = { id: 'v', kind: 'video', durationS: 119.6 };

function documentWith(text, sources = {}) {
  return recordDocument({
    unit: { name: text, type: 'loader', fleetNumber: text, make: text, model: text, serialNumber: text },
    record: {
      title: text,
      description: text,
      siteName: text,
      performedAt: TIME,
      status: 'submitted',
      latitude: 0,
      longitude: 0,
      accuracyM: null,
      techDetails: [{ label: text, value: text }],
      steps: [{ caption: text, media: [PHOTO, VIDEO] }],
    },
    comments: [{ body: text, createdAt: TIME, critical: false }],
    nameOf: () => text,
    smallPicture: ({ id }) => `small/${id}`,
    ...sources,
  }).toString();
}

test("no text in any field changes the document's tags, and each field shows it whole", () => {
  const tagsOf = (source) => source.match(/<[^>]*>/g);
  const characters = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };
  const textsOf = (source) =>
    source.split(/<[^>]*>/).map((text) => text.replace(/&(#?\w+);/g, (_, name) => characters[name]));
  const pieces = fc.constantFrom('<script>', '</title>', '<!--', '"', "'", '&lt;', '\n', '\u202e', 'שלום', '$&', '🚜');
  fc.assert(
    fc.property(fc.array(fc.oneof(pieces, fc.string())), (parts) => {
      const text = `x${parts.join('')}`;
      expect(tagsOf(documentWith(text))).toEqual(tagsOf(documentWith('x')));
      expect(textsOf(documentWith(text)).filter((shown) => shown === text)).toHaveLength(14);
    }),
    { seed: 1 },
  );
});

test('on paper a video is its frame and duration; on screen it plays, and a photo links to its full file', () => {
  const paper = documentWith('x');
  expect(paper).toContain('<img alt="Video 1.2" src="small/v"><figcaption>Video 1.2 · 2:00');
  expect(paper).not.toMatch(/<video|<a /);

  const screen = documentWith('x', { fullFile: ({ id }) => `full/${id}` });
  expect(screen).toContain('<a href="full/p"><img alt="Photo 1.1" src="small/p"></a>');
  expect(screen).toMatch(/<video controls [^>]*src="full\/v" poster="small\/v">/);
});

test('critical comments come first, and each kind keeps its order', () => {
  const comments = [false, true, false, true].map((critical, n) => ({ body: `note-${n}`, createdAt: TIME, critical }));
  expect(documentWith('x', { comments }).match(/note-\d/g)).toEqual(['note-1', 'note-3', 'note-0', 'note-2']);
});

test('a position on the equator is still a position, and an accuracy is never flattered', () => {
  expect(documentWith('x')).toContain('0.00000, 0.00000');
  expect(positionText({ latitude: -23.359124, longitude: 119.7, accuracyM: 4.2 })).toBe('-23.35912, 119.70000 (±5 m)');
});

test('a duration never shows sixty seconds', () => {
  expect([0, 9.4, 59.5, 61].map(durationText)).toEqual(['0:00', '0:09', '1:00', '1:01']);
});
