import formbody from '@fastify/formbody';
import { Eta } from 'eta';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { FAULT_KINDS } from './faults.js';

export const FAULT_PAGE_PATH = '/dev/faults';

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

// A form sends an empty string for a blank field.
const optionalNumberSchema = z.preprocess(
  value => value || undefined,
  z.coerce.number().int().positive().optional(),
);

const faultSchema = z.object({
  kind: z.enum(FAULT_KINDS),
  path: z.string().optional(),
  method: z.string().toUpperCase().optional(),
  count: optionalNumberSchema,
  delayMs: optionalNumberSchema,
});

export async function faultRoutes(app, { faults }) {
  app.register(formbody);

  app.get(FAULT_PAGE_PATH, (request, reply) =>
    reply.type('text/html; charset=utf-8').send(
      eta.render('./faultPage', {
        faults: faults.list(),
        kinds: FAULT_KINDS,
        pagePath: FAULT_PAGE_PATH,
      }),
    ),
  );

  app.post(
    FAULT_PAGE_PATH,
    { schema: { body: faultSchema } },
    (request, reply) => {
      faults.set(request.body);
      return reply.redirect(FAULT_PAGE_PATH, 303);
    },
  );

  app.post(`${FAULT_PAGE_PATH}/clear`, (request, reply) => {
    faults.clear();
    return reply.redirect(FAULT_PAGE_PATH, 303);
  });
}
