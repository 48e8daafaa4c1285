import { idParamsSchema } from '@homeroll/common/schemas/fields';
import { photoChangesSchema } from '@homeroll/common/schemas/photo';
import { z } from 'zod';
import { withLibraryLock } from '../database/transaction.js';
import {
  emptyResponseSchema,
  photoResponseSchema,
} from '../http/responseSchemas.js';
import {
  deletePhotoFiles,
  scheduleFileDeletion,
} from '../media/deletePhotoFiles.js';
import { getDisplayJobState } from '../media/displayJobs.js';
import {
  assertUploader,
  deletePhotoRow,
  getVisiblePhoto,
  updatePhoto,
} from './queries.js';

export default async function photoRoutes(app, { context }) {
  const { db } = context;

  app.get(
    '/photos/:id',
    {
      schema: {
        summary: 'Get a photo',
        params: idParamsSchema,
        response: {
          200: photoResponseSchema.extend({ hasRenditionFailed: z.boolean() }),
        },
      },
    },
    async ({ params, user }) => {
      const photo = await getVisiblePhoto(db, user.id, params.id);
      const hasRenditionFailed =
        !photo.isDisplayReady &&
        (await getDisplayJobState(db, photo)) === 'failed';
      return { ...photo, hasRenditionFailed };
    },
  );

  app.patch(
    '/photos/:id',
    {
      schema: {
        summary: 'Name the people in a photo or, as its uploader, set its date',
        params: idParamsSchema,
        body: photoChangesSchema,
        response: { 200: photoResponseSchema },
      },
    },
    ({ body, params, user }) =>
      withLibraryLock(db, async client => {
        const photo = await getVisiblePhoto(client, user.id, params.id);
        if (body.takenAt !== undefined) {
          assertUploader(photo, user.id);
        }
        await updatePhoto(client, photo, body);
        return getVisiblePhoto(client, user.id, photo.id);
      }),
  );

  app.delete(
    '/photos/:id',
    {
      schema: {
        summary: 'Delete an own photo from every album and from storage',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ params, user }, reply) => {
      const deletedFile = await withLibraryLock(db, async client => {
        const photo = await getVisiblePhoto(client, user.id, params.id);
        assertUploader(photo, user.id);
        const photoFile = await deletePhotoRow(client, photo.id);
        await scheduleFileDeletion(client, photoFile);
        return photoFile;
      });
      await deletePhotoFiles(context, deletedFile);
      return reply.code(204).send();
    },
  );
}
