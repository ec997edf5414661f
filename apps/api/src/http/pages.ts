import helmet from '@fastify/helmet';
import { html, type Markup } from '@fleetlog/shared';
import type { FastifyReply } from 'fastify';
import type { Api } from './api';

/** Headers for what a browser shows. Everything that `allowed` does not name is refused. */
export async function securePages(scope: Api, allowed: Record<string, string[]>): Promise<void> {
  const none = ["'none'"];
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: none,
        baseUri: none,
        frameAncestors: ["'self'"],
        formAction: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        ...allowed,
      },
    },
    // These three belong to HTTPS, which is the proxy's job. Plain HTTP on a yard's network must work.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
}

export function plainPage(heading: string, content: Markup): Markup {
  return html`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading} · Fleet Installation Log</title>
<style>
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
  main { max-width: 24rem; margin: 12vh auto; padding: 0 1rem; }
  h1 { font-size: 1.5rem; line-height: 1.2; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin: 0.25rem 0; padding: 0 0.75rem; font: inherit; }
  [role=alert] { font-weight: 600; }
</style>
<main>
  <h1>${heading}</h1>
  ${content}
</main>
</html>`;
}

export function sendPage(reply: FastifyReply, status: number, page: Markup): FastifyReply {
  return reply.status(status).type('text/html; charset=utf-8').header('x-robots-tag', 'noindex').send(page.toString());
}
