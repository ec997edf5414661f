import type { ClaimStore } from './device.types';

/** A phone runs one copy of the app. */
export const claimStore: ClaimStore = () => Promise.resolve();
