import type { SessionAnswer } from '@fleetlog/shared';
import { rememberPreference } from './preferences.service';
import { sessionSecret } from './secret.service';
import { deviceStorage } from './storage.service';

const INSTALLED = 'device/installed';

/** Stored as one secret, so the token is never paired with another server's address. */
export interface Credentials extends SessionAnswer {
  address: string;
}

export async function loadCredentials(): Promise<Credentials | undefined> {
  const [wasInstalled] = await deviceStorage.getMany([INSTALLED]);
  if (!wasInstalled) {
    // The iOS keychain outlives the app, and a fresh install must not wake up as the phone's last user.
    await sessionSecret.clear();
    await deviceStorage.setMany([[INSTALLED, 'yes']]);
  }
  const secret = await sessionSecret.read();
  return secret ? (JSON.parse(secret) as Credentials) : undefined;
}

export async function saveCredentials(credentials: Credentials): Promise<void> {
  await sessionSecret.write(JSON.stringify(credentials));
  await rememberPreference('serverAddress', credentials.address);
}

export function forgetCredentials(): Promise<void> {
  return sessionSecret.clear();
}
