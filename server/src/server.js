import { setTimeout as delay } from 'node:timers/promises';
import { printSetupLink } from './admin/setupLink.js';
import { buildApp } from './app.js';
import { closeContext, openContext } from './context.js';
import { ensurePlaceData } from './geo/placeImport.js';
import { startWorker } from './jobs/worker.js';
import { assertProgramsInstalled } from './requiredPrograms.js';
import { SetupError } from './SetupError.js';

const SHUTDOWN_TIMEOUT_MS = 8000;
const PLACE_IMPORT_RETRY_MS = 30_000;

async function startListening(app, { host, port }) {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (error) {
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${error.code}). Stop the program that uses the port, or change HOST or PORT.`,
    );
  }
}

/** Lets open requests finish, then closes connections that outlast the timeout. */
async function closeApp(app) {
  const timer = setTimeout(
    () => app.server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await app.close().finally(() => clearTimeout(timer));
}

async function importPlacesWithRetry(context, signal) {
  while (!signal.aborted) {
    try {
      return await ensurePlaceData(context, { signal });
    } catch (error) {
      if (!signal.aborted) {
        context.logger.error({ err: error }, 'The place import failed');
      }
    }
    // The delay rejects only when the signal cuts it short.
    await delay(PLACE_IMPORT_RETRY_MS, undefined, { signal }).catch(() => {});
  }
}

function startPlaceImport(context) {
  const controller = new AbortController();
  const placeImport = importPlacesWithRetry(context, controller.signal);
  return {
    stop() {
      controller.abort();
      return placeImport;
    },
  };
}

/**
 * Migrates the database, then serves requests and runs jobs until `close()`.
 * `configureApp(app, context)` can add hooks and routes before plugins load.
 */
export async function startServer(config, { configureApp, logger } = {}) {
  await assertProgramsInstalled();
  const context = await openContext(config, logger);
  const app = buildApp(context);
  const backgroundTasks = [];

  async function close() {
    await Promise.all([
      closeApp(app),
      ...backgroundTasks.map(task => task.stop()),
    ]);
    await closeContext(context);
  }

  try {
    await configureApp?.(app, context);
    const address = await startListening(app, config);
    backgroundTasks.push(startWorker(context), startPlaceImport(context));
    await printSetupLink(context, address);
    return { app, context, address, close };
  } catch (error) {
    await close();
    throw error;
  }
}
