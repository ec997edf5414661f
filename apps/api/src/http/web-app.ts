import { relative, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from './api';
import { securePages } from './pages';

const OWN_OR_MADE_IN_PAGE = ["'self'", 'data:', 'blob:'];
const NAMED_BY_HASH = /^(_expo|assets)[\\/]/;

export async function serveWebApp(scope: Api, webDir: string): Promise<void> {
  const root = resolve(webDir);
  await securePages(scope, {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'"],
    manifestSrc: ["'self'"],
    imgSrc: OWN_OR_MADE_IN_PAGE,
    mediaSrc: OWN_OR_MADE_IN_PAGE,
    fontSrc: OWN_OR_MADE_IN_PAGE,
    frameSrc: OWN_OR_MADE_IN_PAGE,
    connectSrc: OWN_OR_MADE_IN_PAGE,
  });
  await scope.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const forGood = NAMED_BY_HASH.test(relative(root, path));
      void reply.header('cache-control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
