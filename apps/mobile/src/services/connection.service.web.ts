import type { OnReconnect } from './device.types';

// NetInfo follows `navigator.connection` in Chromium, which can stay silent when the browser comes back online.
export const onReconnect: OnReconnect = (listener) => {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
};
