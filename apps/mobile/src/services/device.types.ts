import type { Cancel } from '@fleetlog/sync';

/** Holds one secret, as privately as the platform can. */
export interface SecretSlot {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Resolves once this copy of the app is the only one that writes to the device's store. */
export type ClaimStore = (onWaiting: () => void) => Promise<void>;

export type OnReconnect = (listener: () => void) => Cancel;

export interface ServerLocation {
  /** A browser talks to the server that served it. */
  isEditable: boolean;
  suggested: string;
}

export type ReadCodesInPhoto = (uri: string) => Promise<string[]>;
