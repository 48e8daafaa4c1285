import { when } from 'mobx';
import { createErrorResponse } from '../../../test/jest/apiStub';
import { addCleanup } from '../../../test/jest/cleanup';
import { buildTokens } from '../../../test/jest/fixtures';
import {
  CHUNK_BYTES,
  holdRequest,
  startTestQueue,
} from '../../../test/jest/uploadQueue';
import { buildLocalFile, stubUploads } from '../../../test/jest/uploadStub';
import { STALL_TIMEOUT_MS } from './tusRequest';

const CHUNK_ROUTE = 'PATCH /uploads/:id';
const COMPLETION_ROUTE = 'POST /uploads/:id/complete';

let server;

beforeEach(() => {
  server = stubUploads();
});

function buildTwoChunkFile() {
  return buildLocalFile({ sizeBytes: CHUNK_BYTES + 1000 });
}

function dropConnection() {
  throw new TypeError('Network request failed');
}

test('sends a file name as UTF-8', async () => {
  const fileName = '가족, 写真 🌅.jpg';
  const { uploadFiles } = await startTestQueue();

  await uploadFiles(buildLocalFile({ fileName }));

  const [{ headers }] = server.getRequests('POST /uploads');
  expect(headers['upload-metadata']).toBe(
    `filename ${Buffer.from(fileName).toString('base64')}`,
  );
});

describe('resuming', () => {
  test("continues at the server's offset after a dropped connection", async () => {
    server.interceptRoute(CHUNK_ROUTE, ({ params }, callNumber) => {
      if (callNumber === 1) {
        server.offsetsById.set(params.id, 300);
        dropConnection();
      }
    });
    const { uploadFiles } = await startTestQueue();

    await uploadFiles(buildLocalFile());

    expect(server.getChunkOffsets()).toEqual([0, 300]);
  });

  test('repeats only the refused chunk after a token refresh', async () => {
    server.addRoutes({
      'POST /auth/refresh': buildTokens({ accessToken: 'access-2' }),
    });
    server.interceptRoute(
      CHUNK_ROUTE,
      ({ headers }, callNumber) =>
        callNumber > 1 &&
        headers.authorization !== 'Bearer access-2' &&
        createErrorResponse(401, 'UNAUTHENTICATED'),
    );
    const { uploadFiles } = await startTestQueue();

    await uploadFiles(buildTwoChunkFile());

    expect(server.getChunkOffsets()).toEqual([0, CHUNK_BYTES, CHUNK_BYTES]);
  });

  test('continues when the network returns', async () => {
    const secondChunk = holdRequest(server, CHUNK_ROUTE, 2);
    const { addFiles, stores, waitUntilDrained } = await startTestQueue();
    const [item] = addFiles(buildTwoChunkFile());
    await secondChunk;

    stores.connectivity.setNetworkConnected(false);
    expect(item.state).toBe('queued');
    stores.connectivity.setNetworkConnected(true);
    await waitUntilDrained();

    expect(server.getChunkOffsets()).toEqual([0, CHUNK_BYTES, CHUNK_BYTES]);
  });

  test('continues when the user signs in again after the session expired', async () => {
    const refuseRequest = () => createErrorResponse(401, 'UNAUTHENTICATED');
    server.addRoutes({ 'POST /auth/refresh': refuseRequest });
    server.interceptRoute(
      CHUNK_ROUTE,
      (request, callNumber) => callNumber === 2 && refuseRequest(),
    );
    const { addFiles, stores, waitUntilDrained } = await startTestQueue();
    addFiles(buildTwoChunkFile());
    await when(() => stores.session.hasExpired);

    await stores.session.saveTokens(buildTokens());
    await waitUntilDrained();

    expect(server.getChunkOffsets()).toEqual([0, CHUNK_BYTES, CHUNK_BYTES]);
  });

  test('waits for an unreachable server instead of failing', async () => {
    const { addFiles, stores, waitUntilDrained } = await startTestQueue();
    server.setReachable(false);
    const [item] = addFiles(buildLocalFile());
    await when(() => stores.connectivity.isOffline);

    server.setReachable(true);
    stores.connectivity.setServerReachable(true);
    await waitUntilDrained();

    expect(item.state).toBe('done');
  });

  test('continues after a restart', async () => {
    const secondChunk = holdRequest(server, CHUNK_ROUTE, 2);
    const { addFiles, platform } = await startTestQueue();
    addFiles(buildTwoChunkFile());
    await secondChunk;

    const restarted = await startTestQueue({ platform: { ...platform } });
    await restarted.waitUntilDrained();

    expect(server.getChunkOffsets()).toEqual([0, CHUNK_BYTES, CHUNK_BYTES]);
  });

  test('repeats a request that stalls', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    addCleanup(() => jest.useRealTimers());
    const firstChunk = holdRequest(server, CHUNK_ROUTE, 1);
    const { addFiles, waitUntilDrained } = await startTestQueue();
    const [item] = addFiles(buildLocalFile());
    await firstChunk;

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    await waitUntilDrained();

    expect(item.state).toBe('done');
  });

  test('starts over when the server has expired the upload', async () => {
    server.interceptRoute(CHUNK_ROUTE, (request, callNumber) => {
      if (callNumber === 2) {
        server.offsetsById.clear();
      }
    });
    const { uploadFiles } = await startTestQueue();

    await uploadFiles(buildTwoChunkFile());

    expect(server.getChunkOffsets()).toEqual([0, CHUNK_BYTES, 0, CHUNK_BYTES]);
  });
});

describe("a file of the phone's library", () => {
  /** Uploads two chunks, and calls `changeFile(statFile)` at the first `route`. */
  async function uploadChangingFile(route, changeFile) {
    const { platform, uploadFiles } = await startTestQueue();
    const { statFile } = platform.fileSystem;
    const file = { ...buildTwoChunkFile(), isTemporaryCopy: false };
    statFile.mockResolvedValue({ sizeBytes: file.sizeBytes, modifiedAtMs: 1 });
    server.interceptRoute(
      route,
      (request, callNumber) => callNumber === 1 && changeFile(statFile),
    );
    const [item] = await uploadFiles(file);
    return item;
  }

  test('starts over when it is edited during its upload', async () => {
    await uploadChangingFile(CHUNK_ROUTE, statFile => {
      statFile.mockResolvedValue({ sizeBytes: 700, modifiedAtMs: 2 });
    });

    expect([...server.offsetsById]).toEqual([['2', 700]]);
  });

  test('is too large once an edit takes it over the limit', async () => {
    const item = await uploadChangingFile(CHUNK_ROUTE, statFile => {
      statFile.mockResolvedValue({ sizeBytes: 500_000_001, modifiedAtMs: 2 });
    });

    expect(item.errorCode).toBe('FILE_TOO_LARGE');
  });

  test('is added when it is deleted after its last byte was sent', async () => {
    const item = await uploadChangingFile(COMPLETION_ROUTE, statFile => {
      statFile.mockRejectedValue({ code: 'ENOENT' });
      return createErrorResponse(409, 'UPLOAD_INCOMPLETE');
    });

    expect(item.state).toBe('done');
  });
});

describe('chunk size', () => {
  test('shrinks until a proxy that discards long requests passes it', async () => {
    server.interceptRoute(
      CHUNK_ROUTE,
      ({ body }) => body.length > 100_000 && dropConnection(),
    );
    const { uploadFiles } = await startTestQueue();

    const [item] = await uploadFiles(buildLocalFile({ sizeBytes: 700_000 }));

    expect(item.state).toBe('done');
  });

  test("stays below a proxy's body limit once it is known", async () => {
    const maxBodyBytes = 200_000;
    server.interceptRoute(
      CHUNK_ROUTE,
      ({ body }) =>
        body.length > maxBodyBytes && new Response('<html>', { status: 413 }),
    );
    const { uploadFiles } = await startTestQueue();
    await uploadFiles(buildTwoChunkFile());
    const firstFileChunkCount = server.getRequests(CHUNK_ROUTE).length;

    await uploadFiles(buildTwoChunkFile());

    const chunkSizes = server
      .getRequests(CHUNK_ROUTE)
      .slice(firstFileChunkCount)
      .map(({ body }) => body.length);
    expect(Math.max(...chunkSizes)).toBeLessThanOrEqual(maxBodyBytes);
  });
});

describe('failures', () => {
  test('marks a file above the limit as too large without a request', async () => {
    const { uploadFiles } = await startTestQueue();

    const [item] = await uploadFiles(
      buildLocalFile({ sizeBytes: 500_000_001 }),
    );

    expect(item.errorCode).toBe('FILE_TOO_LARGE');
    expect(server.getRequests()).toEqual([]);
  });

  test('reports a local file that is missing', async () => {
    const { platform, uploadFiles } = await startTestQueue();
    platform.fileSystem.readChunk.mockRejectedValue({ code: 'ENOENT' });

    const [item] = await uploadFiles(buildLocalFile());

    expect(item.errorCode).toBe('ENOENT');
  });

  test('fails a file that has become shorter than its size', async () => {
    const { platform, uploadFiles } = await startTestQueue();
    platform.fileSystem.readChunk.mockResolvedValue(new Uint8Array(0));

    const [item] = await uploadFiles(buildLocalFile());

    expect(item.errorCode).toBe('UPLOAD_INCOMPLETE');
  });

  test('fails when a proxy refuses even the smallest chunk', async () => {
    server.interceptRoute(CHUNK_ROUTE, () => new Response('', { status: 413 }));
    const { uploadFiles } = await startTestQueue();

    const [item] = await uploadFiles(buildLocalFile());

    expect(item.errorCode).toBe('REQUEST_TOO_LARGE');
  });

  test('fails when the server is reachable but completion never answers', async () => {
    server.interceptRoute(COMPLETION_ROUTE, dropConnection);
    const { addFiles, stores } = await startTestQueue();
    const [item] = addFiles(buildLocalFile());

    while (item.state !== 'failed') {
      stores.connectivity.setServerReachable(true);
      await when(() => item.state !== 'uploading');
    }

    expect(item.canRetry).toBe(true);
  });
});
