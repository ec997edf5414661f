// Uploads a file as a phone would, in a process of its own, and prints by how much that raised its memory.
import { open } from 'node:fs/promises';
import { MemoryStore } from './memory-store';
import { foundTeam, openEngine, submitVideo } from './networked-engine';

const [address, path] = process.argv.slice(2);
const file = await open(path);
const { size } = await file.stat();
const engine = await openEngine(address, await foundTeam(address), new MemoryStore(), {
  sizeOf: async () => size,
  read: async (_, offset, length) => (await file.read(new Uint8Array(length), 0, length, offset)).buffer.buffer,
});
await engine.sync();

const before = process.memoryUsage.rss();
let peak = before;
engine.store.subscribe(() => (peak = Math.max(peak, process.memoryUsage.rss())));
const { recordId } = await submitVideo(engine, size);
await engine.syncWithFiles();
console.log(JSON.stringify({ status: engine.state.fleet.record(recordId)?.status, growth: peak - before }));
await Promise.all([engine.close(), file.close()]);
