import { idParamsSchema } from '@homeroll/common/schemas/fields';
import { createFileResponse } from '../http/responseSchemas.js';
import { getAuthorizedPhoto } from './queries.js';
import { sendRendition } from './sendRendition.js';

const SCHEMAS_BY_VARIANT = {
  thumbnail: {
    summary: "Get a photo's thumbnail or a video's poster",
    response: { 200: createFileResponse(['image/webp']) },
  },
  display: {
    summary: "Get a photo's display image or a video's H.264 rendition",
    response: { 200: createFileResponse(['image/jpeg', 'video/mp4']) },
  },
  original: {
    summary: 'Download the file as it was uploaded',
    response: { 200: createFileResponse(['image/*', 'video/*']) },
  },
};

export default async function mediaRoutes(app, { context }) {
  for (const [variant, schema] of Object.entries(SCHEMAS_BY_VARIANT)) {
    app.route({
      // Fastify's own HEAD route would read a whole video and discard it.
      method: ['GET', 'HEAD'],
      url: `/photos/:id/${variant}`,
      config: { authenticatesInHandler: true },
      schema: { ...schema, params: idParamsSchema },
      async handler(request, reply) {
        const { id } = request.params;
        const photo = await getAuthorizedPhoto(context.db, request, id);
        return sendRendition(context, request, reply, photo, variant);
      },
    });
  }
}
