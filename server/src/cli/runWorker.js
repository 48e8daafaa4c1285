import { startWorker } from '../jobs/worker.js';
import { waitForShutdownSignal } from '../lifecycle.js';
import { assertProgramsInstalled } from '../requiredPrograms.js';
import { assertSystemUser } from './systemUser.js';

export default async function runWorker(context) {
  await assertProgramsInstalled();
  await assertSystemUser(context.config);
  const shutdownSignal = waitForShutdownSignal();
  const worker = startWorker(context);
  context.logger.info('Running jobs');
  await shutdownSignal;
  await worker.stop();
}
