import { randomUUID } from 'node:crypto';
import { Api, Engine, type FileStore } from '../../src';
import { TestClock } from './clock';
import type { MemoryStore } from './memory-store';
import type { Session } from './phone';
import { stepWith, unitFields } from './work';

export async function foundTeam(address: string): Promise<Session> {
  const account = { email: `${randomUUID()}@example.com`, password: 'muddy boots', displayName: 'ada' };
  const { token } = await new Api(address).signUp(account);
  const { user, team } = await new Api(address, token).createTeam('North Yard');
  return { token, user: { ...user, teamId: team.id } };
}

/** The engine on a real socket. It syncs when it opens, after a write and when asked: its timers never fire. */
export function openEngine(address: string, session: Session, storage: MemoryStore, files: Partial<FileStore> = {}) {
  return Engine.open({
    user: session.user,
    api: new Api(address, session.token),
    storage,
    files: { ids: async () => [], ...files } as FileStore,
    clock: new TestClock(),
    newId: randomUUID,
    onWake: () => () => {},
    onSessionRefused: () => {},
  });
}

export async function submitVideo(engine: Engine, sizeBytes: number): Promise<{ recordId: string; fileId: string }> {
  const file = { id: randomUUID(), kind: 'video', sizeBytes } as const;
  const record = engine.records.start(await engine.units.create(unitFields('Loader')));
  await engine.addCaptures([{ ...file, mimeType: 'video/mp4', isSmallPicture: false }]);
  const steps = [stepWith({ ...file, width: 16, height: 9, durationS: 9, capturedAt: record.content.performedAt })];
  await record.save({ ...record.content, title: 'Radio', siteName: 'Pit', steps, submitRequested: true });
  await record.close();
  return { recordId: record.id, fileId: file.id };
}
