import { pageQuerySchema } from '@homeroll/common/schemas/fields';
import { searchFiltersSchema } from '@homeroll/common/schemas/search';
import { z } from 'zod';
import { photoPageResponseSchema } from '../http/responseSchemas.js';
import { getSearchFacets, searchPhotos } from './queries.js';

function createFacetSchema(valueSchema) {
  return z.array(z.object({ value: valueSchema, photoCount: z.int() }));
}

const facetsResponseSchema = z.object({
  places: createFacetSchema(z.string()),
  years: createFacetSchema(z.int()),
  cameras: createFacetSchema(z.string()),
  people: createFacetSchema(z.string()),
});

export default async function searchRoutes(app, { context }) {
  const { db } = context;

  app.get(
    '/search',
    {
      schema: {
        summary: 'Search the visible photos, newest first',
        querystring: searchFiltersSchema.extend(pageQuerySchema.shape),
        response: {
          200: photoPageResponseSchema.extend({ totalCount: z.int() }),
        },
      },
    },
    ({ query, user }) => searchPhotos(db, user.id, query),
  );

  app.get(
    '/search/facets',
    {
      schema: {
        summary: 'Count the matching photos by place, year, camera and person',
        querystring: searchFiltersSchema,
        response: { 200: facetsResponseSchema },
      },
    },
    ({ query, user }) => getSearchFacets(db, user.id, query),
  );
}
