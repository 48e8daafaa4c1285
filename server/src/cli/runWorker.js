import { startWorker } from '../jobs/worker.js';
import { waitForShutdownSignal } from '../lifecycle.js';
import { assertFfmpegInstalled } from '../requiredPrograms.js';

export default async function runWorker(context) {
  await assertFfmpegInstalled();
  const shutdownSignal = waitForShutdownSignal();
  const worker = startWorker(context);
  context.logger.info('Running jobs');
  await shutdownSignal;
  await worker.stop();
}
