import Constants from 'expo-constants';
import type { ServerLocation } from './device.types';

/** In development the API runs on the machine that serves the bundle. */
function besideDevServer(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return host ? `http://${host}:${String(process.env.EXPO_PUBLIC_API_PORT ?? 4000)}` : '';
}

export const serverLocation: ServerLocation = {
  isEditable: true,
  suggested: String(process.env.EXPO_PUBLIC_API_URL ?? besideDevServer()),
};
