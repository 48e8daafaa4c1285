import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { launchImageLibrary } from 'react-native-image-picker';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

import { createFile } from '../../test/fakes/nativeFiles';
import { fileSystem } from './fileSystem';
import { picker as androidPicker } from './picker.android';
import { picker as iosPicker } from './picker.ios';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/fakes/nativeFiles').createNativeFiles(),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const { CachesDirectoryPath } = nativeFiles;

async function pickFile(picker, fileName = 'fin de journée.mov') {
  const path = createFile(`${CachesDirectoryPath}/${fileName}`, 'abcdef');
  const uri = pathToFileURL(path).href;
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{ uri, fileName, fileSize: 6, type: 'video/quicktime' }],
  });
  const { files, isLocationWithheld } = await picker.pickMedia();
  return { file: files[0], isLocationWithheld };
}

/** `runJob` receives the native download's options and gives its result. */
function downloadWithJob(runJob, request) {
  nativeFiles.downloadFile.mockImplementationOnce(options => {
    createFile(options.toFile);
    return { jobId: 7, promise: Promise.resolve(options).then(runJob) };
  });
  return fileSystem.downloadFile({
    url: 'https://photos.test/original',
    headers: { Authorization: 'Bearer token' },
    fileName: 'DSC_0001.JPG',
    ...request,
  });
}

const completeJob = () => ({ statusCode: 200 });
const createPendingPromise = () => new Promise(() => {});

beforeEach(() => {
  jest.clearAllMocks();
  mkdirSync(CachesDirectoryPath, { recursive: true });
});
afterEach(() => rmSync(dirname(CachesDirectoryPath), { recursive: true }));

describe('picker', () => {
  test('describes each selected file', async () => {
    const { file } = await pickFile(iosPicker);
    expect(file).toMatchObject({
      fileName: 'fin de journée.mov',
      sizeBytes: 6,
      kind: 'video',
      isTemporaryCopy: true,
    });
  });

  test('requests files without re-encoding', async () => {
    await pickFile(iosPicker);
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({
        assetRepresentationMode: 'current',
        quality: 1,
      }),
    );
  });

  test('keeps a selected file when the system purges caches', async () => {
    const { file } = await pickFile(iosPicker);
    rmSync(CachesDirectoryPath, { recursive: true });
    expect(existsSync(new URL(file.uri))).toBe(true);
  });

  test('keeps the extension of a video', async () => {
    const { file } = await pickFile(iosPicker);
    expect(file.uri).toMatch(/\.mov$/);
  });

  test('keeps the selection when iOS cannot load one of its images', async () => {
    const path = createFile(`${CachesDirectoryPath}/loaded.jpg`, 'abc');
    launchImageLibrary.mockResolvedValueOnce({
      assets: [
        { uri: pathToFileURL(`${CachesDirectoryPath}/unloaded.jpg`).href },
        { uri: pathToFileURL(path).href, fileSize: 3 },
      ],
    });
    const { files } = await iosPicker.pickMedia();
    expect(files.map(file => file.sizeBytes)).toEqual([0, 3]);
  });

  test('returns no files on cancellation', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
    expect(await androidPicker.pickMedia()).toEqual({
      files: [],
      isLocationWithheld: false,
    });
  });

  test.each(['permission', 'others'])('rejects on %s', async errorCode => {
    launchImageLibrary.mockResolvedValueOnce({ errorCode });
    await expect(iosPicker.pickMedia()).rejects.toMatchObject({
      code: 'PICKER_FAILED',
    });
  });

  test('reports that Android withholds the location', async () => {
    expect((await pickFile(androidPicker)).isLocationWithheld).toBe(true);
  });

  test('deletes the surplus copies on Android', async () => {
    const path = createFile(
      `${CachesDirectoryPath}/rn_image_picker_lib_temp_1`,
    );
    await pickFile(androidPicker, 'rn_image_picker_lib_temp_2');
    expect(existsSync(path)).toBe(false);
  });
});

describe('picked files', () => {
  test('reads a range as a body that React Native sends', async () => {
    const { file } = await pickFile(iosPicker);
    const body = await fileSystem.readChunk(file.uri, 2, 3);
    expect(convertRequestBody(body)).toEqual({ base64: btoa('cde') });
  });

  test('reads a file after an update moves the container', async () => {
    const { file } = await pickFile(iosPicker);
    const staleUri = file.uri.replace('file://', 'file:///previous');
    expect(await fileSystem.readChunk(staleUri, 0, 1)).toEqual({
      base64: btoa('a'),
    });
  });

  test('reads a MediaStore URI in place', async () => {
    nativeFiles.read.mockResolvedValueOnce('YQ==');
    await fileSystem.readChunk('content://media/1', 4, 8);
    expect(nativeFiles.read).toHaveBeenCalledWith(
      'content://media/1',
      8,
      4,
      'base64',
    );
  });

  test('rejects a read of a deleted file', async () => {
    const { file } = await pickFile(iosPicker);
    await fileSystem.deleteFile(file.uri);
    await expect(fileSystem.readChunk(file.uri, 0, 1)).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(fileSystem.deleteFile('file:///a')).resolves.toBeUndefined();
  });

  test('keeps picked files when clearing temporary files', async () => {
    const { file } = await pickFile(iosPicker);
    await fileSystem.clearTemporaryFiles();
    expect(existsSync(new URL(file.uri))).toBe(true);
  });
});

describe('downloads', () => {
  test('keeps the file name', async () => {
    const path = await downloadWithJob(completeJob, {
      fileName: '가족, 写真.jpg',
    });
    expect(path).toMatch(/\/가족, 写真\.jpg$/);
  });

  test('treats a slash in the file name as text', async () => {
    const path = await downloadWithJob(completeJob, { fileName: 'a/b.jpg' });
    expect(path).toMatch(/\/a_b\.jpg$/);
  });

  test('separates two files with the same name', async () => {
    expect(await downloadWithJob(completeJob)).not.toBe(
      await downloadWithJob(completeJob),
    );
  });

  test('reports progress only for a known length', async () => {
    const onProgress = jest.fn();
    const runJob = ({ progress }) => {
      progress({ bytesWritten: 1, contentLength: -1 });
      progress({ bytesWritten: 1, contentLength: 4 });
      return completeJob();
    };
    await downloadWithJob(runJob, { onProgress });
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('rejects with the status of an HTTP error', async () => {
    await expect(
      downloadWithJob(() => ({ statusCode: 401 })),
    ).rejects.toMatchObject({
      status: 401,
    });
  });

  test('deletes the partial file after a transport error', async () => {
    await expect(
      downloadWithJob(() => Promise.reject(new Error('timeout'))),
    ).rejects.toThrow('timeout');
    const [[{ toFile }]] = nativeFiles.downloadFile.mock.calls;
    expect(existsSync(toFile)).toBe(false);
  });

  test('rejects when iOS reports a resumable interruption', async () => {
    const runJob = ({ resumable }) => {
      resumable();
      return createPendingPromise();
    };
    await expect(downloadWithJob(runJob)).rejects.toThrow('interrupted');
  });

  test('stops the native job on abort', async () => {
    const controller = new AbortController();
    const runJob = () => {
      controller.abort();
      return createPendingPromise();
    };
    await expect(
      downloadWithJob(runJob, { signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(nativeFiles.stopDownload).toHaveBeenCalledWith(7);
  });

  test('deletes downloads when clearing temporary files', async () => {
    const path = await downloadWithJob(completeJob);
    await fileSystem.clearTemporaryFiles();
    expect(existsSync(path)).toBe(false);
  });
});

describe('upload queue files', () => {
  test('reports the size and modification time of a library file', async () => {
    nativeFiles.stat.mockResolvedValueOnce({ size: 6, mtime: new Date(5000) });
    expect(await fileSystem.statFile('content://media/1')).toEqual({
      sizeBytes: 6,
      modifiedAtMs: 5000,
    });
  });

  test('deletes only the copies that are not kept', async () => {
    const { file: keptFile } = await pickFile(iosPicker);
    const { file: orphanedFile } = await pickFile(iosPicker);
    await fileSystem.deleteCopiesExcept([keptFile.uri]);
    expect(existsSync(new URL(keptFile.uri))).toBe(true);
    expect(existsSync(new URL(orphanedFile.uri))).toBe(false);
  });

  test('has no copies to delete before the first pick', async () => {
    await expect(fileSystem.deleteCopiesExcept([])).resolves.toBeUndefined();
  });
});
