import { idParamsSchema, idSchema } from '@homeroll/common/schemas/fields';
import { z } from 'zod';
import { photoResponseSchema } from '../http/responseSchemas.js';
import { getVisiblePhoto } from '../photos/queries.js';
import { getOwnUpload } from './queries.js';

const TAGS = ['uploads'];

const SUMMARIES_BY_METHOD = {
  HEAD: "Get an upload's offset (tus)",
  PATCH: 'Append a chunk to an upload (tus)',
  DELETE: 'Cancel an upload (tus)',
};

const completionSchema = z.object({ albumId: idSchema.nullish() });

async function registerTusRoutes(app, { context }) {
  let tusHandler;

  async function handleTusRequest(request, reply) {
    const { createTusHandler } = await import('./tusHandler.js');
    tusHandler ??= await createTusHandler(context);
    return tusHandler(request, reply);
  }

  // The tus server streams the body to disk itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, payload, done) => done(null));

  app.post(
    '/uploads',
    { schema: { summary: 'Create an upload (tus)', tags: TAGS } },
    handleTusRequest,
  );

  for (const [method, summary] of Object.entries(SUMMARIES_BY_METHOD)) {
    app.route({
      method,
      url: '/uploads/:id',
      schema: { summary, tags: TAGS, params: idParamsSchema },
      async handler(request, reply) {
        await getOwnUpload(context.db, request.user.id, request.params.id);
        return handleTusRequest(request, reply);
      },
    });
  }
}

export default async function uploadRoutes(app, { context }) {
  app.register(registerTusRoutes, { context });

  app.post(
    '/uploads/:id/complete',
    {
      schema: {
        summary: 'Store a fully sent upload as a photo',
        tags: TAGS,
        params: idParamsSchema,
        body: completionSchema,
        response: { 200: photoResponseSchema },
      },
    },
    async ({ body, params, user }) => {
      const { completeUpload } = await import('./completeUpload.js');
      const photoId = await completeUpload(context, {
        userId: user.id,
        uploadId: params.id,
        albumId: body.albumId,
      });
      return getVisiblePhoto(context.db, user.id, photoId);
    },
  );
}
