import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { truncate, writeFile } from 'node:fs/promises';
import { connect, createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { LIMITS } from '@fleetlog/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { copyOf, freshEnvironment, serve, serveApart, tempFolder } from '../../../apps/api/test/support/servers';
import { Api } from '../src';
import { Dice } from './support/dice';
import { MemoryStore } from './support/memory-store';
import { foundTeam, openEngine, submitVideo } from './support/networked-engine';
import { bytesOf, unitFields } from './support/work';

const CHUNK = 1024 * 1024;
const VIDEO = bytesOf('a video of a loader', 2 * CHUNK + 70_001);
const videoFile = {
  sizeOf: async () => VIDEO.length,
  read: vi.fn(
    async (_: string, offset: number, length: number) => new Uint8Array(VIDEO.subarray(offset, offset + length)).buffer,
  ),
};

/** A wire to a server, which lets a set number of a file's bytes through, then calls `onCut` and breaks. */
async function wireTo(target: () => string) {
  const wire = { url: '', fileBytes: 0, cutAt: Infinity, onCut: async (): Promise<unknown> => undefined };
  async function* carry(packets: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let isUpload = false;
    for await (const packet of packets) {
      const method = /^(GET|HEAD|POST|PUT) \//.exec(packet.toString('latin1', 0, 6))?.[1];
      if (method) isUpload = method === 'PUT';
      if (isUpload) wire.fileBytes += packet.length - (method ? packet.indexOf('\r\n\r\n') + 4 : 0);
      const excess = isUpload ? wire.fileBytes - wire.cutAt : -1;
      yield packet.subarray(0, packet.length - Math.max(0, excess));
      if (excess < 0) continue;
      wire.cutAt = Infinity;
      await wire.onCut();
      throw new Error('The wire is cut.');
    }
  }
  const listener = createServer((phone) => {
    const server = connect(Number(new URL(target()).port), '127.0.0.1');
    pipeline(phone, carry, server, phone).catch(() => [phone.destroy(), server.destroy()]);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  wire.url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return wire;
}

test.each(['the network', 'the app closing', 'the server dying'])(
  'an upload cut at any byte by %s resumes from what the server holds, and ends the same',
  async (cause) => {
    const environment = await freshEnvironment();
    let server = await serveApart(environment);
    const wire = await wireTo(() => server.url);
    const session = await foundTeam(server.url);
    const dice = new Dice(cause.length);
    const edges = [0, 1, CHUNK - 1, CHUNK, CHUNK + 1, VIDEO.length - 1, VIDEO.length];

    for (const cutAt of [...edges, ...dice.several(2, 2, () => dice.between(0, VIDEO.length))]) {
      const store = new MemoryStore();
      let engine = await openEngine(wire.url, session, store, videoFile);
      const wasCut = new Promise<void>((resolve) => {
        wire.onCut = async () => {
          if (cause === 'the app closing') await engine.close();
          if (cause === 'the server dying') server = await server.stop('SIGKILL').then(() => serveApart(environment));
          resolve();
        };
      });
      Object.assign(wire, { cutAt, fileBytes: 0 });
      const { recordId, fileId } = await submitVideo(engine, VIDEO.length);
      await wasCut;

      videoFile.read.mockClear();
      if (cause === 'the app closing') engine = await openEngine(wire.url, session, store, videoFile);
      // The first round may still meet a connection that died with the server.
      await engine.sync();
      await engine.syncWithFiles();
      expect(engine.state.fleet.record(recordId)?.status).toBe('submitted');
      expect(videoFile.read.mock.calls.filter(([, offset]) => offset < cutAt - CHUNK)).toEqual([]);
      const { url, headers } = new Api(server.url, session.token).fileSource(fileId);
      expect(VIDEO.equals(new Uint8Array(await (await fetch(url, { headers })).arrayBuffer()))).toBe(true);
      await engine.close();
    }
  },
);

test("a 200 MB video raises the client's memory by less than 64 MB", async () => {
  const path = join(await tempFolder(), 'video');
  await writeFile(path, '').then(() => truncate(path, LIMITS.mediaBytes));
  const script = join(import.meta.dirname, 'support/upload-video.ts');
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    script,
    (await serve()).url,
    path,
  ]);
  const { status, growth } = JSON.parse(stdout);
  expect(status).toBe('submitted');
  expect(growth).toBeLessThan(64e6);
});

test('work outlives a move to another address, where a real backup is served', async () => {
  const environment = await freshEnvironment();
  let server = await serve(environment);
  const [session, store] = [await foundTeam(server.url), new MemoryStore()];
  await server.close();
  const backup = await copyOf(environment);

  server = await serve(environment);
  let engine = await openEngine(server.url, session, store, videoFile);
  const { recordId } = await submitVideo(engine, VIDEO.length);
  await engine.syncWithFiles();
  await server.close();
  await engine.units.create(unitFields('Pending'));
  await engine.close();

  engine = await openEngine((await serve(backup)).url, session, store, videoFile);
  await engine.sync();
  expect(engine.state.fleet.units()).toMatchObject([{ name: 'Pending' }]);
  expect(engine.state.unsent).toMatchObject([{ heading: 'Loader' }, { heading: 'Radio', mediaCount: 1 }]);
  await engine.unsent.sendAgain(engine.state.unsent.map(({ id }) => id));
  await engine.syncWithFiles();
  expect([engine.state.fleet.record(recordId)?.status, engine.state.status.pending]).toEqual(['submitted', 0]);
  await engine.close();
});
