import { z } from 'zod';
import { isSsoEnabled } from '../sso/settings.js';
import { VERSION } from '../version.js';
import { getSiteName } from './queries.js';

const infoResponseSchema = z.object({
  service: z.literal('homeroll'),
  siteName: z.string(),
  version: z.string(),
  ssoEnabled: z.boolean(),
});

export default async function settingsRoutes(app, { context }) {
  const { db } = context;

  app.get(
    '/info',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Identify the server and its sign-in methods',
        response: { 200: infoResponseSchema },
      },
    },
    async () => ({
      service: 'homeroll',
      siteName: await getSiteName(db),
      version: VERSION,
      ssoEnabled: await isSsoEnabled(context),
    }),
  );

  app.get(
    '/health',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Check that the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await db.query('SELECT 1');
      return { status: 'ok' };
    },
  );
}
