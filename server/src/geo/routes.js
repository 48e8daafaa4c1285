import { MAX_SEARCH_QUERY_LENGTH } from '@homeroll/common/limits';
import { journeySchema } from '@homeroll/common/schemas/album';
import {
  idParamsSchema,
  latitudeSchema,
  longitudeSchema,
} from '@homeroll/common/schemas/fields';
import { z } from 'zod';
import { assertTileToken } from '../accounts/sessions.js';
import { assertAlbumVisible } from '../albums/queries.js';
import { createFileResponse } from '../http/responseSchemas.js';
import { searchPlaces } from './placeQueries.js';
import { suggestJourney } from './suggestion/suggestJourney.js';
import { stopRenderers } from './tiles/basemapSource.js';
import {
  sendTile,
  TILE_ROUTE_SUFFIX,
  tileParamsSchema,
} from './tiles/sendTile.js';

const placeResponseSchema = z.object({
  name: z.string(),
  kind: z.enum(['town', 'region', 'country', 'airport']),
  region: z.string().nullable(),
  country: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
});

export default async function geoRoutes(app, { context }) {
  const { db } = context;

  app.addHook('onClose', stopRenderers);

  app.get(
    '/places',
    {
      schema: {
        summary: 'Search towns, regions, countries and airports by name',
        querystring: z.object({ q: z.string().max(MAX_SEARCH_QUERY_LENGTH) }),
        response: { 200: z.object({ places: z.array(placeResponseSchema) }) },
      },
    },
    async request => ({ places: await searchPlaces(db, request.query.q) }),
  );

  app.get(
    '/albums/:id/journey-suggestion',
    {
      schema: {
        summary: "Propose a journey from an album's photos",
        params: idParamsSchema,
        response: { 200: journeySchema },
      },
    },
    async request => {
      await assertAlbumVisible(db, request.user.id, request.params.id);
      return suggestJourney(db, request.params.id);
    },
  );

  // The token is in the path because iOS map tiles cannot send headers.
  app.get(
    `/tiles/:token${TILE_ROUTE_SUFFIX}`,
    {
      config: { authenticatesInHandler: true },
      schema: {
        summary: 'Get a map tile, at a URL template from GET /me',
        params: tileParamsSchema.extend({ token: z.string() }),
        response: { 200: createFileResponse(['image/*']) },
      },
    },
    async (request, reply) => {
      const { token, ...tile } = request.params;
      await assertTileToken(db, token);
      return sendTile(context, reply, tile);
    },
  );
}
