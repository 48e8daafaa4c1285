import { idParamsSchema } from '@homeroll/common/schemas/fields';
import { shareLinkSchema } from '@homeroll/common/schemas/shareLink';
import { z } from 'zod';
import { assertAlbumOwner, getVisibleAlbum } from '../albums/queries.js';
import { getBaseUrl } from '../http/baseUrl.js';
import { emptyResponseSchema } from '../http/responseSchemas.js';
import {
  createShareLink,
  listActiveShareLinks,
  revokeShareLink,
} from './queries.js';
import { getShareLinkPath } from './shareLinkPath.js';

const shareLinkResponseSchema = z.object({
  id: z.guid(),
  albumId: z.guid(),
  url: z.url(),
  expiresAt: z.iso.datetime(),
  revoked: z.boolean(),
  createdAt: z.iso.datetime(),
});

export default async function sharingRoutes(app, { context: { config, db } }) {
  async function assertOwnAlbum({ params, user }) {
    assertAlbumOwner(await getVisibleAlbum(db, user.id, params.id), user.id);
  }

  function formatShareLink(request, { token, ...fields }) {
    const url = getBaseUrl(config, request) + getShareLinkPath({ token });
    return { ...fields, url };
  }

  app.get(
    '/albums/:id/share-links',
    {
      schema: {
        summary: "List an own album's active share links, newest first",
        params: idParamsSchema,
        response: {
          200: z.object({
            baseUrl: z.url().describe('The address that each link starts with'),
            shareLinks: z.array(shareLinkResponseSchema),
          }),
        },
      },
    },
    async request => {
      await assertOwnAlbum(request);
      const links = await listActiveShareLinks(db, request.params.id);
      return {
        baseUrl: getBaseUrl(config, request),
        shareLinks: links.map(link => formatShareLink(request, link)),
      };
    },
  );

  app.post(
    '/albums/:id/share-links',
    {
      schema: {
        summary: 'Create a share link for an own album',
        params: idParamsSchema,
        body: shareLinkSchema,
        response: { 201: shareLinkResponseSchema },
      },
    },
    async (request, reply) => {
      await assertOwnAlbum(request);
      const link = await createShareLink(db, request.params.id, request.body);
      return reply.code(201).send(formatShareLink(request, link));
    },
  );

  app.delete(
    '/share-links/:id',
    {
      schema: {
        summary: 'Revoke an own share link',
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ params, user }, reply) => {
      await revokeShareLink(db, user.id, params.id);
      return reply.code(204).send();
    },
  );
}
