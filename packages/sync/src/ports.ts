import type { User } from '@fleetlog/shared';
import type { Api } from './api/client';

/** Each key is written whole or not at all; a call that names several may stop part-way. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<(string | undefined)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface FileSource {
  url: string;
  headers: Record<string, string>;
}

/** One user's photos, videos and small pictures, by file id. */
export interface FileStore {
  ids(): Promise<string[]>;
  /** Undefined if the file is not there. */
  sizeOf(id: string): Promise<number | undefined>;
  read(id: string, offset: number, length: number): Promise<ArrayBuffer>;
  /** Stores a small picture for good. It appears whole or not at all. */
  download(id: string, source: FileSource): Promise<void>;
  remove(id: string): Promise<void>;
}

export type Cancel = () => void;

export interface Clock {
  now(): string;
  after(milliseconds: number, task: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => new Date().toISOString(),
  after(milliseconds, task) {
    const timer = setTimeout(task, milliseconds);
    return () => clearTimeout(timer);
  },
};

export type TeamUser = User & { teamId: string };

export interface EnginePorts {
  user: TeamUser;
  api: Api;
  storage: KeyValueStore;
  files: FileStore;
  clock: Clock;
  newId: () => string;
  /** Calls back when the connection returns or the app comes to the front. */
  onWake: (listener: () => void) => Cancel;
  onSessionRefused: () => void;
}
