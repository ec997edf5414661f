import { join } from 'node:path';
import { startProcess } from '../../../../../bench/harness/process';

export default async function startServer() {
  globalThis.server = await startProcess([join(__dirname, '../../../../../dist/fleetlog.js'), 'serve']);
  process.env.SERVER_ADDRESS = globalThis.server.address;
}
