import { openDatabase } from './database/open';
import { buildApp, listeningUrl } from './http/app';
import { watchCalls } from './http/calls-in-flight';
import type { Settings } from './settings';

export interface RunningServer {
  url: string;
  /** Takes no more calls, and resolves once those in flight are answered. */
  close(): Promise<void>;
}

const GRACE_MS = 25_000;

function explainListenFailure(error: NodeJS.ErrnoException, { host, port }: Settings): Error {
  const message =
    error.code === 'EADDRINUSE'
      ? `Port ${port} is already in use on ${host}. Stop what is using it, or set PORT to another.`
      : `Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`;
  return new Error(message, { cause: error });
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const database = await openDatabase(settings);
  const app = buildApp({ ...settings, database });
  const calls = watchCalls(app.server);

  async function close(): Promise<void> {
    const closing = app.close();
    await calls.answered(GRACE_MS);
    app.server.close().closeAllConnections();
    await closing;
    await database.destroy();
  }

  try {
    await app.ready();
    await app.listen({ host: settings.host, port: settings.port }).catch((error: Error) => {
      throw explainListenFailure(error, settings);
    });
  } catch (error) {
    await close();
    throw error;
  }
  return { url: listeningUrl(app), close };
}
