import { Api, Engine, systemClock, type Cancel, type TeamUser } from '@fleetlog/sync';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { onReconnect } from './connection.service';
import type { Credentials } from './credentials.service';
import { openMediaFiles } from './files.service';
import type { MediaFiles } from './files.types';
import { deviceStorage } from './storage.service';

/** All that a signed-in team member works with. */
export interface Workspace {
  user: TeamUser;
  engine: Engine;
  /** For the few things that need the server at once, such as share links. */
  api: Api;
  files: MediaFiles;
}

function onWake(listener: () => void): Cancel {
  const stopWatchingNetwork = onReconnect(listener);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopWatchingNetwork();
    foreground.remove();
  };
}

export async function openWorkspace(
  { address, token }: Credentials,
  user: TeamUser,
  onSessionRefused: () => void,
): Promise<Workspace> {
  const api = new Api(address, token);
  const files = openMediaFiles(user);
  const ports = { storage: deviceStorage, clock: systemClock, newId: randomUUID, onWake, onSessionRefused };
  return { user, api, files, engine: await Engine.open({ ...ports, user, api, files }) };
}
