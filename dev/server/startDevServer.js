import { startServer } from '../../server/src/server.js';
import { faultRoutes } from './faultRoutes.js';
import { createFaults } from './faults.js';
import { addPreviewSupport } from './previewSupport.js';

/** Starts the real server with fault switches and support for the preview. */
export async function startDevServer(config) {
  const faults = createFaults();

  function configureApp(app) {
    addPreviewSupport(app);
    app.register(faultRoutes, { faults });
    app.addHook('onRequest', async (request, reply) => {
      if (!request.url.startsWith('/dev/')) {
        await faults.inject(request, reply);
      }
    });
  }

  const server = await startServer(config, { configureApp });
  return {
    ...server,
    faults,
    close() {
      // A delayed response would hold up the graceful shutdown.
      faults.clear();
      return server.close();
    },
  };
}
