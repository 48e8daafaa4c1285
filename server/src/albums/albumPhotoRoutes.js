import { albumPhotosSchema } from '@homeroll/common/schemas/album';
import {
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '@homeroll/common/schemas/fields';
import { withLibraryLock } from '../database/transaction.js';
import { ApiError } from '../http/ApiError.js';
import {
  emptyResponseSchema,
  photoPageResponseSchema,
} from '../http/responseSchemas.js';
import {
  assertUploader,
  assertUploaderOfAll,
  getVisiblePhoto,
} from '../photos/queries.js';
import {
  addPhotosToAlbum,
  listAlbumPhotos,
  removePhotoFromAlbum,
} from './albumPhotos.js';
import { assertAlbumVisible, getVisibleAlbum } from './queries.js';

function assertPhotoRemovable(album, photo, userId) {
  if (!photo.albumIds.includes(album.id)) {
    throw new ApiError(
      'NOT_FOUND',
      `Photo ${photo.id} is not in album ${album.id}`,
    );
  }
  if (album.ownerId !== userId) {
    assertUploader(photo, userId);
  }
}

export async function albumPhotoRoutes(app, { context }) {
  const { db } = context;

  app.get(
    '/albums/:id/photos',
    {
      schema: {
        summary: "List an album's photos, oldest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: photoPageResponseSchema },
      },
    },
    async ({ params, query, user }) => {
      await assertAlbumVisible(db, user.id, params.id);
      return listAlbumPhotos(db, {
        userId: user.id,
        albumId: params.id,
        ...query,
      });
    },
  );

  app.post(
    '/albums/:id/photos',
    {
      schema: {
        summary: 'Add own photos to a visible album',
        params: idParamsSchema,
        body: albumPhotosSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ body, params, user }, reply) => {
      await withLibraryLock(db, async client => {
        await assertAlbumVisible(client, user.id, params.id);
        await assertUploaderOfAll(client, user.id, body.photoIds);
        await addPhotosToAlbum(client, {
          albumId: params.id,
          photoIds: body.photoIds,
          actorId: user.id,
        });
      });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/albums/:id/photos/:photoId',
    {
      schema: {
        summary: "Remove a photo, as its uploader or the album's owner",
        params: idParamsSchema.extend({ photoId: idSchema }),
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ params, user }, reply) => {
      await withLibraryLock(db, async client => {
        const album = await getVisibleAlbum(client, user.id, params.id);
        const photo = await getVisiblePhoto(client, user.id, params.photoId);
        assertPhotoRemovable(album, photo, user.id);
        await removePhotoFromAlbum(client, album.id, photo.id);
      });
      return reply.code(204).send();
    },
  );
}
