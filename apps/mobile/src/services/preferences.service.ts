import { deviceStorage } from './storage.service';

export type Preference = 'serverAddress' | 'labelStock';

export async function readPreference(name: Preference): Promise<string | undefined> {
  return (await deviceStorage.getMany([`device/${name}`]))[0];
}

/** A full device forgets the choice, which is no reason to stop what the user is doing. */
export async function rememberPreference(name: Preference, value: string): Promise<void> {
  await deviceStorage.setMany([[`device/${name}`, value]]).catch(() => undefined);
}
