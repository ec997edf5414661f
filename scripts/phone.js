import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './run.js';

const PORT = process.env.PORT || '4000';
const HOST = process.env.HOST || '0.0.0.0';
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

const servers = [
  spawn(process.execPath, ['dist/fleetlog.js', 'serve'], {
    cwd: ROOT,
    env: { ...process.env, PORT, HOST },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [expo, 'start', ...process.argv.slice(2)], {
    cwd: join(ROOT, 'apps/mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_PORT: PORT },
    stdio: 'inherit',
  }),
];

function stopBoth() {
  for (const server of servers) server.kill();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const server of servers) {
  server.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopBoth();
  });
}
