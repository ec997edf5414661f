import { createCipheriv } from 'node:crypto';
import type { Equipment, Media, MediaKind, RecordContent, Step, UnitFields } from '@fleetlog/shared';
import type { OpenRecord } from '../../src';
import type { Phone } from './phone';

export function unitFields(name: string, more: Partial<UnitFields> = {}): UnitFields {
  return { name, type: 'loader', fleetNumber: null, make: null, model: null, serialNumber: null, ...more };
}

export function addUnit(phone: Phone, name: string, code: string | null = null, more = {}): Promise<string> {
  return phone.engine.units.create(unitFields(name, more), { value: code });
}

export function changeUnit(phone: Phone, id: string, fields: Partial<UnitFields>): Promise<void> {
  const seen = phone.fleet.unit(id) as Equipment;
  return phone.engine.units.update(seen, { ...seen, ...fields });
}

/** As a user who agrees to every "Replace code" and "Move code" that the phone asks. */
export function link(phone: Phone, id: string, value: string | null): Promise<void> {
  const takenFrom = value === null ? undefined : phone.fleet.holderOf(value)?.id;
  return phone.engine.units.setCode(phone.fleet.unit(id) as Equipment, { value, takenFrom });
}

/** The id of the unit that a scan opens. */
export function scan(phone: Phone, text: string): string | undefined {
  const outcome = phone.fleet.resolve(text);
  return outcome.kind === 'known' ? outcome.unit.id : undefined;
}

async function saveAndClose(record: OpenRecord, content: Partial<RecordContent>): Promise<string> {
  try {
    await record.save({ ...record.content, ...content });
  } finally {
    await record.close();
  }
  return record.id;
}

export function addRecord(phone: Phone, unitId: string, content: Partial<RecordContent> = {}): Promise<string> {
  return saveAndClose(phone.engine.records.start(unitId), { title: 'Radio', siteName: 'North pit', ...content });
}

export function changeRecord(phone: Phone, id: string, content: Partial<RecordContent>): Promise<string> {
  return saveAndClose(phone.engine.records.open(id), content);
}

export function addComment(phone: Phone, installationId: string, body: string, critical = false): Promise<void> {
  return phone.engine.records.comment({ installationId, body, critical });
}

export function sendAllAgain(phone: Phone): Promise<void> {
  return phone.engine.unsent.sendAgain(phone.unsent.map(({ id }) => id));
}

/** Bytes that follow from the id and never repeat, so that one out of place shows. */
export function bytesOf(id: string, length: number): Buffer {
  return createCipheriv('aes-128-ctr', id.slice(-16), Buffer.alloc(16)).update(Buffer.alloc(length));
}

export const SMALL_PICTURE_BYTES = 40;

export async function capture(phone: Phone, kind: MediaKind = 'photo', sizeBytes = 300): Promise<Media> {
  const [id, thumbnailId] = [phone.newId(), phone.newId()];
  phone.files.set(id, bytesOf(id, sizeBytes)).set(thumbnailId, bytesOf(thumbnailId, SMALL_PICTURE_BYTES));
  await phone.engine.addCaptures([
    { id, kind, mimeType: kind === 'photo' ? 'image/jpeg' : 'video/mp4', sizeBytes, isSmallPicture: false },
    { id: thumbnailId, kind: 'photo', mimeType: 'image/jpeg', sizeBytes: SMALL_PICTURE_BYTES, isSmallPicture: true },
  ]);
  const durationS = kind === 'video' ? 30 : null;
  return { id, kind, thumbnailId, sizeBytes, durationS, width: 1280, height: 720, capturedAt: phone.clock.now() };
}

export function stepWith(...media: Media[]): Step {
  return { id: media[0].id, caption: 'Bracket', media };
}
