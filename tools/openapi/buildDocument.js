import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ERROR_STATUS_BY_CODE } from '../../common/src/errorCodes.js';
import { buildApp } from '../../server/src/app.js';
import { parseConfig } from '../../server/src/config.js';
import { createContext } from '../../server/src/context.js';
import { API_PREFIX } from '../../server/src/http/baseUrl.js';
import {
  albumResponseSchema,
  albumWithJourneyResponseSchema,
  photoResponseSchema,
  sessionResponseSchema,
} from '../../server/src/http/responseSchemas.js';
import { VERSION } from '../../server/src/version.js';

export const DOCUMENT_URL = new URL('../../docs/openapi.json', import.meta.url);

const errorSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS_BY_CODE)),
    message: z.string(),
  }),
});

// A schema with an id becomes a component that operations refer to.
z.globalRegistry
  .add(albumResponseSchema, { id: 'Album' })
  .add(albumWithJourneyResponseSchema, { id: 'AlbumWithJourney' })
  .add(errorSchema, { id: 'Error' })
  .add(photoResponseSchema, { id: 'Photo' })
  .add(sessionResponseSchema, { id: 'Session' });

async function listApiRoutes() {
  // Registering routes opens no database connection.
  const config = parseConfig({ DATABASE_URL: 'postgresql://unused/unused' });
  const app = buildApp(createContext(config));
  const routes = [];
  app.addHook('onRoute', route => routes.push({ ...route }));
  await app.ready();
  await app.close();
  return routes.filter(({ url }) => url.startsWith(API_PREFIX));
}

/** Leaves out each HEAD that only mirrors a GET. */
function listOperations(routes) {
  const operations = routes.flatMap(route =>
    [route.method].flat().map(method => ({ ...route, method })),
  );
  return operations.filter(
    ({ method, url }) =>
      method !== 'HEAD' ||
      !operations.some(other => other.method === 'GET' && other.url === url),
  );
}

function describeOperation({ config, method, schema, url }) {
  const path = url.slice(API_PREFIX.length);
  const needsBearerToken = !config?.isPublic && !path.includes(':token');
  return {
    method,
    url: path,
    schema: {
      ...schema,
      tags: [path.split('/')[1]],
      security: needsBearerToken ? [{ accessToken: [] }] : [],
      response: { ...schema.response, default: errorSchema },
    },
    handler() {},
  };
}

// The transform adds an input variant of each named schema, which no request uses.
function removeUnusedSchemas(document) {
  const text = JSON.stringify(document);
  const schemas = Object.entries(document.components.schemas).filter(
    ([name]) => !name.endsWith('Input') || text.includes(`/${name}"`),
  );
  return {
    ...document,
    components: {
      ...document.components,
      schemas: Object.fromEntries(schemas),
    },
  };
}

/** Returns the OpenAPI document of the server's API routes. */
export async function buildDocument() {
  const app = Fastify({ exposeHeadRoutes: false });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Homeroll', version: VERSION },
      servers: [{ url: API_PREFIX }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    exposeHeadRoutes: true,
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  for (const operation of listOperations(await listApiRoutes())) {
    app.route(describeOperation(operation));
  }
  await app.ready();
  return removeUnusedSchemas(app.swagger());
}
