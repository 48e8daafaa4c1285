import { idParamsSchema, idSchema } from '@homeroll/common/schemas/fields';
import { z } from 'zod';
import {
  emptyResponseSchema,
  photoResponseSchema,
} from '../http/responseSchemas.js';
import { getVisiblePhoto } from '../photos/queries.js';
import { getOwnUpload } from './queries.js';

const creationSchema = {
  summary: 'Create an upload (tus)',
  response: { 201: z.null().describe('Location holds the relative URL') },
};

const SCHEMAS_BY_METHOD = {
  HEAD: {
    summary: "Get an upload's offset (tus)",
    response: { 200: z.null().describe('Upload-Offset holds the offset') },
  },
  PATCH: {
    summary: 'Append a chunk to an upload (tus)',
    response: { 204: emptyResponseSchema },
  },
  DELETE: {
    summary: 'Cancel an upload (tus)',
    response: { 204: emptyResponseSchema },
  },
};

const completionSchema = z.object({ albumId: idSchema.nullish() });

async function registerTusRoutes(app, { context }) {
  let tusHandler;

  async function handleTusRequest(request, reply) {
    // The decoders then load while the file arrives.
    context.mediaProcess.start();
    const { createTusHandler } = await import('./tusHandler.js');
    tusHandler ??= await createTusHandler(context);
    return tusHandler(request, reply);
  }

  // The tus server streams the body to disk itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, payload, done) => done(null));

  app.post('/uploads', { schema: creationSchema }, handleTusRequest);

  for (const [method, schema] of Object.entries(SCHEMAS_BY_METHOD)) {
    app.route({
      method,
      url: '/uploads/:id',
      schema: { ...schema, params: idParamsSchema },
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
