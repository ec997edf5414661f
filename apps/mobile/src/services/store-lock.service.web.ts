import type { ClaimStore } from './device.types';

/** A reload lets go of the lock a moment after the new page has started. */
const PATIENCE_MS = 500;

let claim: Promise<void> | undefined;

export const claimStore: ClaimStore = (onWaiting) =>
  (claim ??= new Promise((resolve, reject) => {
    if (!isSecureContext) throw new Error('In a browser, this app needs an https:// address or localhost.');
    const waiting = setTimeout(onWaiting, PATIENCE_MS);
    navigator.locks
      .request('fleetlog-store', () => {
        clearTimeout(waiting);
        // Asks the browser not to clear unsent work when its disk runs low.
        void navigator.storage.persist();
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  }));
