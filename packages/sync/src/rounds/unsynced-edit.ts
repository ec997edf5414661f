import {
  cutTo,
  blankRecord,
  LIMITS,
  mediaOf,
  titleOf,
  type Installation,
  type Ledger,
  type RecordContent,
} from '@fleetlog/shared';
import { recordEdit } from '../actions/open-record';
import { commentEdit } from '../actions/record-actions';
import type { Intent } from '../outbox/item';

const HEADING = 'Unsynced edit';
const PART_LENGTH = LIMITS.comment - `${HEADING} (100/100)\n`.length;

function linesOf(record: RecordContent, ledger: Ledger): string[] {
  const position = record.latitude === null ? null : `${record.latitude}, ${record.longitude}`;
  const fields: [label: string, text: string | null | undefined][] = [
    ['Unit', ledger.survivorOf(record.equipmentId)?.name],
    ['Status', record.submitRequested ? 'submitted' : 'draft'],
    ['Title', record.title],
    ['Date and time', record.performedAt],
    ['Site name', record.siteName],
    ['Position', position],
    ...record.techDetails.map(({ label, value }): [string, string] => ['Detail', `${label} / ${value}`]),
    ...record.steps.map(({ caption }): [string, string] => ['Step', caption]),
    ['Description', record.description],
  ];
  return fields.filter(([, text]) => text).map(([label, text]) => `${label}: ${text}`);
}

/** Breaks between words where it can. Joined again, the parts are the text exactly. */
function inParts(text: string): string[] {
  const characters = Array.from(text);
  const parts: string[] = [];
  while (characters.length > 0) {
    let length = PART_LENGTH;
    while (characters.length > PART_LENGTH && length > PART_LENGTH / 2 && /\S/.test(characters[length - 1] ?? ''))
      length--;
    parts.push(characters.splice(0, length > PART_LENGTH / 2 ? length : PART_LENGTH).join(''));
  }
  return parts;
}

function commentBodies(losing: RecordContent, winner: Installation, ledger: Ledger): string[] {
  const kept = new Set(linesOf(winner, ledger));
  const differing = linesOf(losing, ledger).filter((line) => !kept.has(line));
  return inParts(differing.join('\n')).map((part, index, { length }) =>
    length === 1 ? `${HEADING}\n${part}` : `${HEADING} (${index + 1}/${length})\n${part}`,
  );
}

function draftOfLostMedia(losing: RecordContent, winner: Installation, newId: () => string): RecordContent | undefined {
  const kept = new Set(mediaOf(winner).map(({ id }) => id));
  const steps = losing.steps
    .map(({ caption, media }) => ({ id: newId(), caption, media: media.filter(({ id }) => !kept.has(id)) }))
    .filter(({ media }) => media.length > 0);
  if (steps.length === 0) return undefined;
  const title = cutTo(`Unsynced media: ${titleOf(losing)}`, LIMITS.title);
  return { ...blankRecord(winner.equipmentId, losing.performedAt), title, steps };
}

/** What keeps an edit that lost to the server's copy: its text as comments, and its photos and videos in a new draft. */
export function keepLosingEdit(
  losing: RecordContent,
  winner: Installation,
  ledger: Ledger,
  newId: () => string,
): Intent[] {
  const comments = commentBodies(losing, winner, ledger).map((body) =>
    commentEdit(newId(), { installationId: winner.id, body, critical: false }),
  );
  const draft = draftOfLostMedia(losing, winner, newId);
  return draft ? [...comments, recordEdit(newId(), draft, 0)] : comments;
}
