import { build } from 'esbuild';
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { exportApp } from './export-app.js';
import { ROOT } from './run.js';
import { whenStale } from './when-stale.js';

const COMMON = ['package.json', 'package-lock.json', 'scripts/build.js', 'packages/shared/src'];
const APP = ['src', 'assets', 'public', 'index.ts', 'app.json', 'babel.config.js', 'metro.config.js'];

await whenStale({ name: 'server', inputs: [...COMMON, 'apps/api/src'], output: 'dist/fleetlog.js' }, () =>
  build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/api/src/cli/main.ts'],
    outfile: 'dist/fleetlog.js',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8')).dependencies),
  }),
);

const appInputs = [...COMMON, 'packages/sync/src', ...APP.map((path) => `apps/mobile/${path}`)];
await whenStale({ name: 'web', inputs: appInputs, output: 'dist/web' }, () => {
  const exported = exportApp('web', '--platform web');
  for (const file of readdirSync(exported, { recursive: true }).filter((name) => /\.(js|wasm|ttf)$/.test(name))) {
    writeFileSync(join(exported, `${file}.gz`), gzipSync(readFileSync(join(exported, file))));
  }
  rmSync(join(ROOT, 'dist/web'), { recursive: true, force: true });
  renameSync(exported, join(ROOT, 'dist/web'));
});
