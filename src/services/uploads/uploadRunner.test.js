import { createErrorResponse } from '../../../test/jest/apiStub';
import { createTestContext } from '../../../test/jest/context';
import { buildAlbum } from '../../../test/jest/fixtures';
import {
  ALBUM_ID,
  holdRequest,
  startTestQueue,
} from '../../../test/jest/uploadQueue';
import { buildLocalFile, stubUploads } from '../../../test/jest/uploadStub';
import { queryKeys } from '../queryKeys';
import { clearUserData } from '../userData';

const COMPLETION_ROUTE = 'POST /uploads/:id/complete';

let server;

beforeEach(() => {
  server = stubUploads();
});

function buildFiles(fileCount) {
  return Array.from({ length: fileCount }, () => buildLocalFile());
}

function refuseFirstCompletion(status, code) {
  server.interceptRoute(
    COMPLETION_ROUTE,
    (request, callNumber) =>
      callNumber === 1 && createErrorResponse(status, code),
  );
}

test('runs two items at a time', async () => {
  const { addFiles } = await startTestQueue();

  const items = addFiles(...buildFiles(3));

  expect(items.map(item => item.state)).toEqual([
    'uploading',
    'uploading',
    'queued',
  ]);
});

test('lets one bad file fail alone', async () => {
  refuseFirstCompletion(422, 'UNREADABLE_MEDIA');
  const { uploadFiles } = await startTestQueue();

  const items = await uploadFiles(...buildFiles(3));

  expect(items.map(item => item.state)).toEqual(['failed', 'done', 'done']);
});

test('retries a failed item without sending its bytes again', async () => {
  refuseFirstCompletion(507, 'STORAGE_FULL');
  const { queue, uploadFiles, waitUntilDrained } = await startTestQueue();
  const [item] = await uploadFiles(buildLocalFile());

  queue.retryItems([item]);
  await waitUntilDrained();

  expect(item.state).toBe('done');
  expect(server.getChunkOffsets()).toEqual([0]);
});

test("updates the album's count and covers without loading it", async () => {
  const { queryClient, uploadFiles } = await startTestQueue();
  queryClient.setQueryData(queryKeys.albums, [buildAlbum({ id: ALBUM_ID })]);

  await uploadFiles(...buildFiles(2));

  const [album] = queryClient.getQueryData(queryKeys.albums);
  expect([album.photoCount, album.covers.length]).toEqual([2, 2]);
});

test('keeps the order of items across a restart', async () => {
  const { platform, stores } = await createTestContext();
  const files = buildFiles(12);
  stores.uploadQueue.addFiles({ albumId: ALBUM_ID, files });

  const restarted = await createTestContext({ platform: { ...platform } });

  const { items } = restarted.stores.uploadQueue;
  expect(items.map(item => item.file)).toEqual(files);
});

test('does not restore an item that was cancelled in flight', async () => {
  const chunk = holdRequest(server, 'PATCH /uploads/:id', 1);
  const { addFiles, platform, queue } = await startTestQueue();
  const items = addFiles(buildLocalFile());
  await chunk;

  await queue.removeItems(items);
  const restarted = await createTestContext({ platform: { ...platform } });

  expect(restarted.stores.uploadQueue.items).toEqual([]);
});

test('saves one item, not the queue, when 2,000 are waiting', async () => {
  const { platform, stores } = await createTestContext();
  const queue = stores.uploadQueue;
  queue.addFiles({ albumId: ALBUM_ID, files: buildFiles(2000) });
  platform.keyValueStorage.setString.mockClear();

  queue.updateItem(queue.items[0], { sentBytes: 500 });

  const { calls } = platform.keyValueStorage.setString.mock;
  expect(JSON.stringify(calls).length).toBeLessThan(1000);
});

describe('temporary copies', () => {
  test('deletes a copy once it is uploaded', async () => {
    const { platform, uploadFiles } = await startTestQueue();

    const [{ file }] = await uploadFiles(buildLocalFile());

    expect(platform.fileSystem.deleteFile).toHaveBeenCalledWith(file.uri);
  });

  test("never deletes a file of the phone's library", async () => {
    const { platform, uploadFiles } = await startTestQueue();

    await uploadFiles(buildLocalFile({ isTemporaryCopy: false }));

    expect(platform.fileSystem.deleteFile).not.toHaveBeenCalled();
  });

  test('deletes a copy that the server cannot read', async () => {
    refuseFirstCompletion(415, 'UNSUPPORTED_MEDIA_TYPE');
    const { platform, uploadFiles } = await startTestQueue();

    const [{ file }] = await uploadFiles(buildLocalFile());

    expect(platform.fileSystem.deleteFile).toHaveBeenCalledWith(file.uri);
  });

  test('deletes the copies of no item at the next launch', async () => {
    const { platform, stores } = await createTestContext();
    const file = buildLocalFile();
    stores.uploadQueue.addFiles({ albumId: ALBUM_ID, files: [file] });

    await startTestQueue({ platform: { ...platform } });

    expect(platform.fileSystem.deleteCopiesExcept).toHaveBeenCalledWith([
      file.uri,
    ]);
  });

  test('keeps a copy that can be retried', async () => {
    refuseFirstCompletion(507, 'STORAGE_FULL');
    const { platform, uploadFiles } = await startTestQueue();

    await uploadFiles(buildLocalFile());

    expect(platform.fileSystem.deleteFile).not.toHaveBeenCalled();
  });

  test("deletes the queue and its copies with the user's data", async () => {
    const context = await startTestQueue();
    context.addFiles(...buildFiles(3));

    await clearUserData(context);

    expect(context.queue.items).toEqual([]);
    expect(context.platform.fileSystem.deleteFile).toHaveBeenCalledTimes(3);
  });
});

describe('keeping the screen awake', () => {
  test('lasts until the queue drains', async () => {
    const { addFiles, platform, waitUntilDrained } = await startTestQueue();
    const { activate, deactivate } = platform.keepAwake;

    addFiles(...buildFiles(3));
    expect(activate).toHaveBeenCalledTimes(1);
    expect(deactivate).not.toHaveBeenCalled();

    await waitUntilDrained();
    expect(deactivate).toHaveBeenCalledTimes(1);
  });

  test('outlasts the queue while another holder needs it', async () => {
    const { acquireKeepAwake, platform, uploadFiles } = await startTestQueue();
    acquireKeepAwake();

    await uploadFiles(buildLocalFile());

    expect(platform.keepAwake.deactivate).not.toHaveBeenCalled();
  });
});
