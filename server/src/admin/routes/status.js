import { z } from 'zod';
import { getBaseUrl } from '../../http/baseUrl.js';
import { listJobs, retryJob } from '../../jobs/queue.js';
import { VERSION } from '../../version.js';
import { redirectTo } from '../../web/urls.js';
import {
  getAddressHint,
  getDiskSpace,
  getStorageUsage,
} from '../libraryStatus.js';
import { renderAdminPage } from '../renderAdminPage.js';

const MAX_LISTED_JOBS = 20;

const jobParamsSchema = z.object({ id: z.string().regex(/^\d{1,18}$/) });

export default async function statusPages(app, { context: { config, db } }) {
  app.get('/', async (request, reply) => {
    const appAddress = getBaseUrl(config, request);
    return renderAdminPage(db, reply, 'status', {
      ...(await getStorageUsage(db)),
      appAddress,
      addressHint: getAddressHint(appAddress),
      disk: await getDiskSpace(config),
      queue: await listJobs(db, { limit: MAX_LISTED_JOBS }),
      version: VERSION,
    });
  });

  app.post(
    '/jobs/:id/retry',
    { schema: { params: jobParamsSchema } },
    async (request, reply) => {
      const isRetried = await retryJob(db, request.params.id);
      return redirectTo(
        reply,
        isRetried ? '/admin?notice=jobRetried' : '/admin',
      );
    },
  );
}
