import {
  albumChangesSchema,
  albumSchema,
} from '@homeroll/common/schemas/album';
import { idParamsSchema } from '@homeroll/common/schemas/fields';
import { z } from 'zod';
import { withLibraryLock } from '../database/transaction.js';
import {
  buildJourneyRows,
  getJourney,
  replaceJourney,
} from '../geo/journeys.js';
import {
  albumResponseSchema,
  albumWithJourneyResponseSchema,
  emptyResponseSchema,
} from '../http/responseSchemas.js';
import { albumPhotoRoutes } from './albumPhotoRoutes.js';
import { createAlbum, deleteAlbum, updateAlbum } from './mutations.js';
import {
  assertAlbumOwner,
  getNumberedAlbum,
  getVisibleAlbum,
  listVisibleAlbums,
} from './queries.js';

async function getAlbumWithJourney(db, userId, albumId) {
  const album = await getNumberedAlbum(db, userId, albumId);
  return { ...album, ...(await getJourney(db, albumId)) };
}

/**
 * Calls `saveFields(client, fields)`, which returns the album's id, and saves
 * the journey of `body` in the same transaction.
 */
async function saveAlbum(db, { body, user }, saveFields) {
  const { journey, ...fields } = body;
  // Routing a boat leg takes tens of milliseconds, so it precedes the lock.
  const journeyRows = journey && (await buildJourneyRows(journey));
  return withLibraryLock(db, async client => {
    const albumId = await saveFields(client, fields);
    if (journeyRows) {
      await replaceJourney(client, albumId, journeyRows);
    }
    return getAlbumWithJourney(client, user.id, albumId);
  });
}

export default async function albumRoutes(app, { context }) {
  const { db } = context;

  app.register(albumPhotoRoutes, { context });

  app.get(
    '/albums',
    {
      schema: {
        summary: 'List the visible albums in number order',
        response: { 200: z.object({ albums: z.array(albumResponseSchema) }) },
      },
    },
    async ({ user }) => ({ albums: await listVisibleAlbums(db, user.id) }),
  );

  app.post(
    '/albums',
    {
      schema: {
        summary: 'Create an album',
        body: albumSchema,
        response: { 201: albumWithJourneyResponseSchema },
      },
    },
    async ({ body, user }, reply) => {
      reply.code(201);
      return saveAlbum(db, { body, user }, (client, fields) =>
        createAlbum(client, user.id, fields),
      );
    },
  );

  app.get(
    '/albums/:id',
    {
      schema: {
        summary: 'Get an album with its journey',
        params: idParamsSchema,
        response: { 200: albumWithJourneyResponseSchema },
      },
    },
    ({ params, user }) => getAlbumWithJourney(db, user.id, params.id),
  );

  app.patch(
    '/albums/:id',
    {
      schema: {
        summary: 'Change the given fields of an own album',
        params: idParamsSchema,
        body: albumChangesSchema,
        response: { 200: albumWithJourneyResponseSchema },
      },
    },
    ({ body, params, user }) =>
      saveAlbum(db, { body, user }, async (client, changes) => {
        const album = await getVisibleAlbum(client, user.id, params.id);
        assertAlbumOwner(album, user.id);
        await updateAlbum(client, album, changes);
        return album.id;
      }),
  );

  app.delete(
    '/albums/:id',
    {
      schema: {
        summary: 'Delete an own album, keeping its photos',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ params, user }, reply) => {
      await withLibraryLock(db, async client => {
        const album = await getVisibleAlbum(client, user.id, params.id);
        assertAlbumOwner(album, user.id);
        await deleteAlbum(client, album.id);
      });
      return reply.code(204).send();
    },
  );
}
