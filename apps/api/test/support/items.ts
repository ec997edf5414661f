import { randomUUID } from 'node:crypto';

const A_MORNING = '2024-03-05T08:30:00.000Z';

export function ids(count) {
  return Array.from({ length: count }, () => randomUUID());
}

function item(entity, entityId, op, payload?, version?) {
  return { id: randomUUID(), entity, entityId, op, payload, version };
}

export function editUnit(id, payload) {
  return item('equipment', id, 'upsert', payload);
}

export function newUnit(id = randomUUID(), payload = {}) {
  return editUnit(id, { name: 'Loader 7', type: 'loader', ...payload });
}

export function deleteUnit(id, payload?) {
  return item('equipment', id, 'delete', payload);
}

export function saveRecord(id, equipmentId, content = {}, version = 0) {
  const draft = { equipmentId, title: 'Radio', performedAt: A_MORNING, techDetails: [], steps: [] };
  return item('installation', id, 'upsert', { ...draft, ...content }, version);
}

export function stepWith(...fileIds) {
  const photo = { kind: 'photo', width: 4, height: 3, sizeBytes: 7, capturedAt: A_MORNING };
  return { id: randomUUID(), caption: 'Bracket', media: fileIds.map((id) => ({ id, ...photo })) };
}

/** Content that meets the submit rules. */
export function submission(...fileIds) {
  return { submitRequested: true, siteName: 'North pit', steps: [stepWith(...fileIds)] };
}

export function deleteRecord(id) {
  return item('installation', id, 'delete');
}

export function comment(installationId, payload = {}, id = randomUUID()) {
  return item('comment', id, 'upsert', { installationId, body: 'Check the fuse.', ...payload });
}

export function rejected(code) {
  return { status: 'rejected', code };
}
