import { getGeodataVersions } from '../geodataFiles.js';

// Increment after a change to how tiles are drawn, to bypass the disk cache.
const STYLE_VERSION = 1;

const RENDERER_COUNT = 2;
const RENDERER_IDLE_TIMEOUT_MS = 15_000;

let poolPromise;

// Renderers are child processes that exit when idle, which returns their
// memory to the system; a thread's native allocations would stay.
async function createPool(logger) {
  const { Tinypool } = await import('tinypool');
  const pool = new Tinypool({
    filename: new URL('../basemap/renderWorker.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [],
    minThreads: 0,
    maxThreads: RENDERER_COUNT,
    idleTimeout: RENDERER_IDLE_TIMEOUT_MS,
  });
  // Without a listener, the exit of an idle renderer would end the server.
  pool.on('error', error => logger.warn({ err: error }, 'A renderer exited'));
  return pool;
}

/** Stops the renderers. A later tile starts them again. */
export async function stopRenderers() {
  const pool = await poolPromise;
  poolPromise = undefined;
  await pool?.destroy();
}

/** Returns the tile source that draws from the bundled data. */
export function createBasemapSource(logger) {
  return {
    maxAgeMs: Infinity,

    async getCacheKey({ scheme, z, x, y }) {
      const { basemap } = await getGeodataVersions();
      return `${basemap}-${STYLE_VERSION}-${scheme}-${z}-${x}-${y}`;
    },

    async loadTile({ scheme, z, x, y }) {
      poolPromise ??= createPool(logger);
      const pool = await poolPromise;
      // The PNG arrives from the child process as a plain Uint8Array.
      return Buffer.from(await pool.run({ scheme, z, x, y }));
    },
  };
}
