import { getGeodataVersions } from '../geodataFiles.js';

// Increment after a change to how tiles are drawn, to bypass the disk cache.
const STYLE_VERSION = 1;

const RENDERER_COUNT = 2;
const RENDERER_IDLE_TIMEOUT_MS = 15_000;

let poolPromise;

// Renderers are child processes that exit when idle, which returns their
// memory to the system; a thread's native allocations would stay.
async function createPool() {
  const { Tinypool } = await import('tinypool');
  return new Tinypool({
    filename: new URL('../basemap/renderWorker.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: RENDERER_COUNT,
    idleTimeout: RENDERER_IDLE_TIMEOUT_MS,
  });
}

/** Stops the renderers. A later tile starts them again. */
export async function stopRenderers() {
  const pool = await poolPromise;
  poolPromise = undefined;
  await pool?.destroy();
}

/** The tile source that draws from the bundled data. */
export const basemapSource = {
  maxAgeMs: Infinity,

  async getCacheKey({ scheme, z, x, y }) {
    const { basemap } = await getGeodataVersions();
    return `${basemap}-${STYLE_VERSION}-${scheme}-${z}-${x}-${y}`;
  },

  async loadTile({ scheme, z, x, y }) {
    poolPromise ??= createPool();
    const pool = await poolPromise;
    // The PNG arrives from the child process as a plain Uint8Array.
    return Buffer.from(await pool.run({ scheme, z, x, y }));
  },
};
