import { join } from 'node:path';
import { ROOT, run } from './run.js';

/** Bundles the app with no SDK and no network, and returns the folder that holds the result. */
export function exportApp(folder, flags) {
  const cwd = join(ROOT, 'apps/mobile');
  run(`npx expo export ${flags} --output-dir dist/${folder}`, {
    cwd,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return join(cwd, 'dist', folder);
}
