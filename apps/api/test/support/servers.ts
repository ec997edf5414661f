import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backUp, readSettings, startServer } from '@fleetlog/api';
import { build } from 'esbuild';
import pg from 'pg';
import { afterAll } from 'vitest';

const ROOT = join(import.meta.dirname, '../../../..');
const POSTGRES = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(POSTGRES);

const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'fleetlog-test-'));
  cleanUps.push(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

async function asSuperuser(statement) {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of a server with nothing in it: on PostgreSQL if TEST_DATABASE_URL is set. */
export async function freshEnvironment(extra = {}, template = 'template0') {
  const environment = { PORT: '0', DATA_DIR: await tempFolder(), ...extra };
  if (!POSTGRES) return environment;
  const name = `fleetlog_test_${randomUUID().replaceAll('-', '')}`;
  await asSuperuser(`create database ${name} template ${template} encoding 'UTF8'`);
  cleanUps.push(() => asSuperuser(`drop database ${name} with (force)`));
  return { ...environment, DATABASE_URL: Object.assign(new URL(POSTGRES), { pathname: name }).href };
}

/** The settings of a server restored from a copy of a stopped one's database. */
export async function copyOf(environment) {
  if (POSTGRES) return freshEnvironment({}, new URL(environment.DATABASE_URL).pathname.slice(1));
  const copy = await freshEnvironment();
  await backUp(readSettings(environment), copy.DATA_DIR);
  return copy;
}

/** A server in the test's own process. */
export async function serve(environment?, webDir?) {
  const settings = readSettings(environment ?? (await freshEnvironment()));
  const server = await startServer({ ...settings, webDir });
  let closing;
  const close = () => (closing ??= server.close());
  cleanUps.push(close);
  return { url: server.url, close, settings };
}

// A bundle starts several times as fast as the sources do, which counts when a test restarts it 50 times.
let bundling;
async function bundleCommand() {
  const outfile = join(ROOT, '.cache', `fleetlog-${randomUUID()}.mjs`);
  const alias = {
    '@fleetlog/shared/document': './packages/shared/src/document/index.ts',
    '@fleetlog/shared': './packages/shared/src/index.ts',
  };
  const target = { bundle: true, platform: 'node', format: 'esm', packages: 'external' } as const;
  await build({ ...target, absWorkingDir: ROOT, entryPoints: ['apps/api/src/cli/main.ts'], alias, outfile });
  cleanUps.push(() => rm(outfile));
  return outfile;
}

async function spawnCommand(args, env) {
  const probe = new URL('memory-probe.js', import.meta.url).href;
  const child = spawn(process.execPath, ['--import', probe, await (bundling ??= bundleCommand()), ...args], {
    env,
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of Object.keys(output)) child[stream].on('data', (text) => (output[stream] += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  function stop(signal) {
    child.kill(signal);
    return ended;
  }
  cleanUps.push(() => stop('SIGKILL'));
  return { child, ended, stop };
}

/** Runs `fleetlog …` to its end. */
export async function fleetlog(args, environment) {
  return (await spawnCommand(args, environment)).ended;
}

/** `fleetlog serve`, in a process of its own. */
export async function serveApart(environment) {
  const { child, ended, stop } = await spawnCommand(['serve'], environment);
  const failed = ended.then(({ stderr }) => Promise.reject(new Error(stderr)));
  const [line] = await Promise.race([once(child.stdout, 'data'), failed]);
  async function askProbe() {
    child.send('memory');
    return (await once(child, 'message'))[0];
  }
  const memoryAddedBy = (work) => askProbe().then(work).then(askProbe);
  return { url: /http\S+/.exec(line)[0], stop, memoryAddedBy };
}
