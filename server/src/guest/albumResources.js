import { layoutMarkers } from '@homeroll/common/journey/markers';
import { idParamsSchema } from '@homeroll/common/schemas/fields';
import { z } from 'zod';
import { getJourney } from '../geo/journeys.js';
import {
  sendTile,
  TILE_ROUTE_SUFFIX,
  tileParamsSchema,
} from '../geo/tiles/sendTile.js';
import { getTileSettings } from '../geo/tiles/tileSettings.js';
import { ApiError } from '../http/ApiError.js';
import { handleUnknownRoute } from '../http/errorHandler.js';
import { sendRendition } from '../media/sendRendition.js';
import { hasAccessCookie } from './access.js';
import { buildAlbumRoute, layoutMap } from './mapLayout.js';
import { getSharedAlbum, getSharedPhotoFile } from './queries.js';

const MAX_MAP_SIZE = 16_384;
const MAX_MAP_ZOOM = 24;

const mapSizeSchema = z.coerce.number().min(1).max(MAX_MAP_SIZE);

const mapQuerySchema = z.object({
  width: mapSizeSchema,
  height: mapSizeSchema,
  isExpanded: z.stringbool().default(false),
  scheme: tileParamsSchema.shape.scheme,
});

const markersQuerySchema = z.object({
  zoom: z.coerce.number().min(0).max(MAX_MAP_ZOOM),
});

async function getSharedRoute(db, { albumId }) {
  const route = buildAlbumRoute(
    await getSharedAlbum(db, albumId),
    await getJourney(db, albumId),
  );
  if (!route) {
    throw new ApiError('NOT_FOUND', 'The album has no journey and no place');
  }
  return route;
}

/** The routes below a link's page. Each needs the link's password cookie. */
export async function albumResources(app, { context }) {
  const { config, db } = context;

  app.addHook('onRequest', async request => {
    if (!hasAccessCookie(request)) {
      throw new ApiError('UNAUTHENTICATED', 'The password cookie is missing');
    }
  });
  // The browser revalidates its copy on each use, so revocation applies to it.
  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode < 400) {
      reply.header('cache-control', 'private, no-cache');
    }
  });

  for (const variant of ['thumbnail', 'display']) {
    app.route({
      // Fastify's own HEAD route would read a whole video and discard it.
      method: ['GET', 'HEAD'],
      url: `/:token/photos/:id/${variant}`,
      schema: { params: idParamsSchema },
      async handler(request, reply) {
        const { params, shareLink } = request;
        const photo = await getSharedPhotoFile(
          db,
          shareLink.albumId,
          params.id,
        );
        return sendRendition(context, request, reply, photo, variant);
      },
    });
  }

  // The layout runs here because old browsers cannot parse its modules.
  app.get(
    '/:token/map',
    { schema: { querystring: mapQuerySchema } },
    async ({ query, shareLink }) => ({
      ...layoutMap(await getSharedRoute(db, shareLink), query),
      maxZoom: getTileSettings(config).tileMaxZoom,
    }),
  );

  app.get(
    '/:token/map/markers',
    { schema: { querystring: markersQuerySchema } },
    async ({ query, shareLink }) => ({
      markers: layoutMarkers(await getSharedRoute(db, shareLink), query),
    }),
  );

  app.get(
    `/:token/tiles${TILE_ROUTE_SUFFIX}`,
    { schema: { params: tileParamsSchema } },
    (request, reply) => sendTile(context, reply, request.params),
  );

  // As a route, this runs the hooks: every path below an ended link gives 410.
  app.get('/:token/*', handleUnknownRoute);
}
