import { loadConfig } from './config.js';
import { reportFatalError, waitForShutdownSignal } from './lifecycle.js';
import { startServer } from './server.js';

try {
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(loadConfig());
  const signal = await shutdownSignal;
  server.context.logger.info({ signal }, 'Shutting down');
  await server.close();
} catch (error) {
  reportFatalError(error);
}
