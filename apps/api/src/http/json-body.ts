import type { FastifyRequest } from 'fastify';
import type { Api } from './api';
import { Refusal } from './problems';

const MAX_DEPTH = 32;
/** A push of 500 records, each with every step, detail and photo that it may hold, has 182,000. */
const MAX_CONTAINERS = 200_000;

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPEN_LIST = 0x5b;
const CLOSE_LIST = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

/** Parsing `[[[[…` or `[{},{},…` takes dozens of times its size in memory, so the shape is checked first. */
function checkShape(json: Buffer): void {
  const { length } = json;
  let depth = 0;
  let containers = 0;
  for (let at = 0; at < length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      while (++at < length && json[at] !== QUOTE) if (json[at] === BACKSLASH) at++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (++depth > MAX_DEPTH) throw new Refusal('invalid', `JSON may nest at most ${MAX_DEPTH} levels deep.`);
      if (++containers > MAX_CONTAINERS) {
        throw new Refusal('too-large', `JSON may hold at most ${MAX_CONTAINERS} objects and lists.`);
      }
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    }
  }
}

const utf8 = new TextDecoder('utf-8', { fatal: true });

function parseJson(body: Buffer): unknown {
  if (body.length === 0) return undefined;
  checkShape(body);
  try {
    return JSON.parse(utf8.decode(body));
  } catch {
    throw new Refusal('invalid', 'The body is not well-formed JSON in UTF-8.');
  }
}

export function acceptJson(api: Api): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request: FastifyRequest, body: Buffer) =>
    Promise.resolve(body).then(parseJson),
  );
  // HTTP clients label an empty POST with whatever type is their default.
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
    done(body.length === 0 ? null : new Refusal('unsupported-type', 'Send the body as application/json.'));
  });
}
