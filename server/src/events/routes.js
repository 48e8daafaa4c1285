import { z } from 'zod';
import { listEventsSince } from './queries.js';

const eventsQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/, 'Invalid input: expected the cursor of a response')
    .optional(),
});

const eventsResponseSchema = z.object({
  events: z.array(
    z.object({
      albumId: z.guid(),
      albumTitle: z.string(),
      photoCount: z.int(),
    }),
  ),
  cursor: z.string(),
});

export default async function eventRoutes(app, { context }) {
  app.get(
    '/events',
    {
      schema: {
        summary:
          'Count the photos that others added to each album since cursor',
        querystring: eventsQuerySchema,
        response: { 200: eventsResponseSchema },
      },
    },
    ({ query, user }) => listEventsSince(context.db, user.id, query.cursor),
  );
}
