import { idParamsSchema } from '@homeroll/common/schemas/fields';
import { getAuthorizedPhotoFile } from '../photos/photoFiles.js';
import { sendRendition } from './sendRendition.js';

const SUMMARIES_BY_VARIANT = {
  thumbnail: "Get a photo's thumbnail or a video's poster, as WebP",
  display: "Get a photo's display JPEG or a video's H.264 MP4",
  original: 'Download the file as it was uploaded',
};

export default async function mediaRoutes(app, { context }) {
  for (const [variant, summary] of Object.entries(SUMMARIES_BY_VARIANT)) {
    app.route({
      // Fastify's own HEAD route would read a whole video and discard it.
      method: ['GET', 'HEAD'],
      url: `/photos/:id/${variant}`,
      config: { authenticatesInHandler: true },
      schema: { summary, tags: ['media'], params: idParamsSchema },
      async handler(request, reply) {
        const { id } = request.params;
        const photo = await getAuthorizedPhotoFile(context.db, request, id);
        return sendRendition(context, request, reply, photo, variant);
      },
    });
  }
}
