import { migrateDatabase } from './database/migrations.js';
import { assertDatabaseReachable, createPool } from './database/pool.js';
import { installJobSchema } from './jobs/queue.js';
import { createLogger } from './logger.js';
import { MediaProcess } from './media/process/MediaProcess.js';
import { verifyDataDirectory } from './settings/libraryMarker.js';

/** Returns a context without touching the database or disk. */
export function createContext(config, logger = createLogger(config)) {
  return {
    config,
    logger,
    db: createPool(config.databaseUrl, logger),
    mediaProcess: new MediaProcess(),
  };
}

/** Returns a context whose database is migrated and matches its DATA_DIR. */
export async function openContext(config, logger) {
  const context = createContext(config, logger);
  try {
    await assertDatabaseReachable(context.db);
    await migrateDatabase(context.db);
    await installJobSchema(context);
    await verifyDataDirectory(context);
  } catch (error) {
    await closeContext(context);
    throw error;
  }
  return context;
}

export async function closeContext({ db, mediaProcess }) {
  await Promise.all([mediaProcess.stop(), db.end()]);
}
