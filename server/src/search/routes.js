import { pageQuerySchema } from '@homeroll/common/schemas/fields';
import { searchFiltersSchema } from '@homeroll/common/schemas/search';
import { z } from 'zod';
import {
  coverResponseSchema,
  photoPageResponseSchema,
} from '../http/responseSchemas.js';
import { FACET_NAMES, getSearchFacets } from './facets.js';
import { searchPhotos } from './searchPhotos.js';
import { getSearchSuggestions } from './suggestions.js';

const searchQuerySchema = searchFiltersSchema.extend({
  ...pageQuerySchema.shape,
  includeTotalCount: z.stringbool().default(true),
});

const searchResponseSchema = photoPageResponseSchema.extend({
  totalCount: z
    .int()
    .optional()
    .describe('Present unless includeTotalCount is false'),
});

function createFacetSchema(valueSchema, extraFields) {
  return z.array(
    z.object({ value: valueSchema, photoCount: z.int(), ...extraFields }),
  );
}

const facetsQuerySchema = searchFiltersSchema.extend({
  facet: z
    .enum(FACET_NAMES)
    .optional()
    .describe('The one list to return. Without it, the response has all four'),
});

const facetsResponseSchema = z
  .object({
    places: createFacetSchema(z.string()),
    years: createFacetSchema(z.int()),
    cameras: createFacetSchema(z.string()),
    people: createFacetSchema(z.string()),
  })
  .partial();

const suggestionsResponseSchema = z.object({
  people: createFacetSchema(z.string(), { cover: coverResponseSchema }),
  places: createFacetSchema(z.string(), { cover: coverResponseSchema }),
  years: createFacetSchema(z.int(), { cover: coverResponseSchema }),
});

export default async function searchRoutes(app, { context }) {
  const { db } = context;

  app.get(
    '/search',
    {
      schema: {
        summary: 'Search the visible photos, newest first',
        querystring: searchQuerySchema,
        response: { 200: searchResponseSchema },
      },
    },
    ({ query, user }) => searchPhotos(db, user.id, query),
  );

  app.get(
    '/search/facets',
    {
      schema: {
        summary: 'Count the matching photos by place, year, camera and person',
        querystring: facetsQuerySchema,
        response: { 200: facetsResponseSchema },
      },
    },
    ({ query, user }) => getSearchFacets(db, user.id, query),
  );

  app.get(
    '/search/suggestions',
    {
      schema: {
        summary:
          'List people, places and years to search for, with a cover each',
        response: { 200: suggestionsResponseSchema },
      },
    },
    ({ user }) => getSearchSuggestions(db, user.id),
  );
}
