import { join } from 'node:path';
import swagger from '@fastify/swagger';
import { buildApp, openMemoryDatabase } from '@fleetlog/api';
import * as shared from '@fleetlog/shared';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { description, version } from '../../../package.json';
import { tempFolder } from './support/servers';

const FILE = join(import.meta.dirname, '../../../docs/openapi.json');

const schemaRegistry = z.registry();
for (const id of ['Team', 'User', 'Member', 'Equipment', 'Installation', 'Comment', 'Change', 'Edit', 'Problem']) {
  schemaRegistry.add(shared[`${id.toLowerCase()}Schema`], { id });
}

const refusal = {
  description: 'A refusal.',
  content: { 'application/problem+json': { schema: shared.problemSchema } },
};
const describeSchemas = createJsonSchemaTransform({ schemaRegistry });

function describeRoute({ schema, ...context }) {
  const security = context.route.config?.access === 'anyone' ? [] : [{ session: [] }];
  // Every other HEAD is one that Fastify adds beside a GET.
  const hide = schema.hide || (context.route.method === 'HEAD' && context.url !== '/media/:id');
  return describeSchemas({
    ...context,
    schema: { ...schema, hide, security, response: { ...schema.response, default: refusal } },
  });
}

/** Two bodies pass the router unchecked: items are judged one by one, and bytes are streamed. */
function describeUncheckedBodies({ paths }) {
  const { items } = paths['/sync/push'].post.requestBody.content['application/json'].schema.properties;
  items.items = { $ref: '#/components/schemas/EditInput' };
  paths['/media/{id}'].put.requestBody = { required: true, content: { 'application/octet-stream': {} } };
}

function dropUnusedSchemas(document) {
  const { schemas } = document.components;
  const unused = Object.keys(schemas).filter((name) => !JSON.stringify(document).includes(`/schemas/${name}"`));
  for (const name of unused) delete schemas[name];
  if (unused.length > 0) dropUnusedSchemas(document);
}

function withoutNoise(key, value) {
  const isNoise = (key === 'pattern' && this.format) || Math.abs(value) === Number.MAX_SAFE_INTEGER;
  return isNoise ? undefined : value;
}

test('docs/openapi.json is what the schemas say (to rewrite it: npx vitest run openapi --update)', async () => {
  const app = buildApp({ database: await openMemoryDatabase(), mediaDir: await tempFolder() }, (root) =>
    root.register(swagger, {
      openapi: {
        openapi: '3.1.0',
        info: { title: 'Fleet Installation Log', description, version },
        components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      },
      exposeHeadRoutes: true,
      transform: describeRoute,
      transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
    }),
  );
  await app.ready();
  const document = app.swagger();
  describeUncheckedBodies(document);
  dropUnusedSchemas(document);
  const text = await format(JSON.stringify(document, withoutNoise), { ...(await resolveConfig(FILE)), filepath: FILE });
  await expect(text).toMatchFileSnapshot(FILE);
});
