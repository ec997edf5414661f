import { EventEmitter, once } from 'node:events';
import type { Server } from 'node:http';

/** Lets a stopping server wait for calls and not for connections, which browsers hold open for minutes. */
export function watchCalls(server: Server): { answered(patienceMs: number): Promise<void> } {
  const calls = new EventEmitter();
  let inFlight = 0;
  server.on('request', (_request, response) => {
    inFlight++;
    response.once('close', () => {
      if (--inFlight === 0) calls.emit('answered');
    });
  });
  return {
    async answered(patienceMs) {
      if (inFlight > 0) await once(calls, 'answered', { signal: AbortSignal.timeout(patienceMs) }).catch(() => {});
    },
  };
}
