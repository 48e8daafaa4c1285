import { MAX_UPLOAD_BYTES } from '@homeroll/common/limits';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createPicture } from '../../demo/pictures.js';
import { writeDemoFile } from '../../demo/writeDemoFile.js';

const ALBUM_TITLE = 'Coast 2023';
const LIBRARY_ASSET_COUNT = 22;
const ASSETS_PER_DAY = 7;
const ASSETS_KEY = 'device:libraryAssets';

async function createPhoto(fileNumber, paddingBytes = 0) {
  const picture = await createPicture({ fileNumber, sceneName: 'beach' })
    .resize(480, 360)
    .jpeg()
    .toBuffer();
  return {
    name: `IMG_${String(400 + fileNumber).padStart(4, '0')}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([picture, Buffer.alloc(paddingBytes)]),
  };
}

function createPhotos(fileNumbers, paddingBytes) {
  return Promise.all(
    fileNumbers.map(number => createPhoto(number, paddingBytes)),
  );
}

async function createVideo() {
  const name = 'VID_0398.mov';
  const directory = await mkdtemp(path.join(tmpdir(), 'homeroll-video-'));
  const videoPath = path.join(directory, name);
  await writeDemoFile(
    { kind: 'video', fileNumber: 9, sceneName: 'beach' },
    videoPath,
  );
  const buffer = await readFile(videoPath);
  await rm(directory, { recursive: true });
  return { name, mimeType: 'video/quicktime', buffer };
}

async function openAlbum({ server, openApp, t }, deviceSettings) {
  await server.callApi('mum', 'POST', '/albums', { title: ALBUM_TITLE });
  const app = await openApp({ username: 'mum', deviceSettings });
  await app.openAlbum(ALBUM_TITLE);
  const getButton = key =>
    app.page.getByRole('button', { name: t(key), exact: true });
  const addButton = getButton('album:addPhotos');
  return { app, page: app.page, addButton, getButton };
}

/** Makes the picker report `fileName` as larger than the upload limit. */
function inflateFileSize(page, fileName) {
  return page.evaluate(
    ([name, sizeBytes]) => {
      const { get } = Object.getOwnPropertyDescriptor(Blob.prototype, 'size');
      Object.defineProperty(File.prototype, 'size', {
        get() {
          return this.name === name ? sizeBytes : get.call(this);
        },
      });
    },
    [fileName, MAX_UPLOAD_BYTES + 1],
  );
}

/** Holds back every chunk after the first of each file. */
function holdLaterChunks(page) {
  return page.route('**/uploads/*', route =>
    Number(route.request().headers()['upload-offset']) > 0
      ? undefined
      : route.continue(),
  );
}

export const scenarios = [
  {
    name: 'queue',
    library: 'empty',
    async run(scenario) {
      const { server, capture, t } = scenario;
      const { app, page, addButton, getButton } = await openAlbum(scenario);
      const chooseMore = getButton('uploads:chooseMore');
      const video = await createVideo();
      await inflateFileSize(page, video.name);
      await holdLaterChunks(page);
      server.faults.set({ kind: 'failed', path: '/complete', count: 1 });

      await app.pickFiles(addButton, [
        ...(await createPhotos([2, 4, 5])),
        video,
        await createPhoto(0, 600_000 + 2 ** 20),
        await createPhoto(7, 3_000_000),
        { ...video, name: 'VID_0415.mov' },
      ]);
      await page.getByText('2 / 7').last().waitFor();
      await page
        .getByRole('progressbar', { name: 'IMG_0407.jpg' })
        .and(page.locator(':not([aria-valuenow="0"])'))
        .waitFor();
      await capture(page, 'uploads-queue', { isLoading: true });

      await getButton('uploads:cancelAll.label').tap();
      await capture(page, 'uploads-cancel-all', { isLoading: true });
      await getButton('uploads:cancelAll.keep').tap();

      await app.setAirplaneMode(true);
      await capture(page, 'uploads-offline', { isLoading: true });
      await app.setAirplaneMode(false);

      await getButton('common:back').last().tap();
      await chooseMore.waitFor({ state: 'hidden' });
      await capture(page, 'uploads-indicator-album', { isLoading: true });

      await getButton('common:back').tap();
      await app.openTab(t('common:tabs.settings'));
      await getButton('settings:signOut.label').tap();
      await capture(page, 'uploads-sign-out-warning', { isLoading: true });
    },
  },
  {
    name: 'finished',
    library: 'empty',
    async run(scenario) {
      const { capture, t } = scenario;
      const { app, page, addButton, getButton } = await openAlbum(scenario, {
        hasLibraryGrid: true,
        isLocationWithheld: true,
        permissions: { readPhotos: 'blocked' },
      });
      await app.pickFiles(addButton, [
        ...(await createPhotos([4, 5])),
        {
          name: 'Scan of the wedding invitation from the attic, second try.jpg',
          mimeType: 'image/jpeg',
          buffer: Buffer.from('This is not a picture.'),
        },
      ]);
      await getButton('common:done').waitFor();
      await capture(page, 'uploads-location-withheld');

      await getButton('common:done').tap();
      await page
        .getByText(t('uploads:locationWithheld.title'))
        .waitFor({ state: 'hidden' });
      await getButton('common:back').tap();
      await capture(page, 'uploads-indicator-failed');
    },
  },
  {
    name: 'all-failed',
    library: 'empty',
    async run(scenario) {
      const { server, capture } = scenario;
      const { app, page, addButton, getButton } = await openAlbum(scenario);
      server.faults.set({ kind: 'failed', path: '/complete' });
      await app.pickFiles(addButton, await createPhotos([1, 2, 3]));
      await getButton('common:done').waitFor();
      await capture(page, 'uploads-all-failed');
    },
  },
  {
    name: 'empty',
    library: 'empty',
    async run(scenario) {
      const { server, capture, t } = scenario;
      const { app, page, addButton } = await openAlbum(scenario);
      const photo = await createPhoto(1);
      const cancelLabel = t('uploads:item.cancel', { fileName: photo.name });
      server.faults.set({ kind: 'slow', method: 'PATCH', delayMs: 60_000 });
      await app.pickFiles(addButton, [photo]);
      await page.getByRole('button', { name: cancelLabel }).tap();
      await capture(page, 'uploads-empty');
    },
  },
  {
    name: 'device-photos',
    library: 'empty',
    async run(scenario) {
      const { capture } = scenario;
      const { app, page, addButton, getButton } = await openAlbum(scenario, {
        hasLibraryGrid: true,
        permissions: { readPhotos: 'limited' },
      });
      // Unparsable assets make the preview's photo library fail.
      await page.evaluate(key => localStorage.setItem(key, '{'), ASSETS_KEY);
      await addButton.tap();
      await getButton('common:retry').waitFor();
      await capture(page, 'device-photos-failed');

      await page.evaluate(key => localStorage.removeItem(key), ASSETS_KEY);
      await getButton('common:retry').tap();
      await getButton('uploads:library.allowMore').waitFor();
      await capture(page, 'device-photos-empty');

      const photos = await createPhotos([...Array(LIBRARY_ASSET_COUNT).keys()]);
      await app.addLibraryAssets(
        photos.map((photo, index) => ({
          ...photo,
          takenAt: `2023-08-${16 - Math.floor(index / ASSETS_PER_DAY)}T12:00:00Z`,
        })),
      );
      await getButton('uploads:library.allowMore').tap();
      await page.getByRole('checkbox').first().waitFor();
      await capture(page, 'device-photos-limited');

      await app.updateDeviceSettings({
        permissions: { readPhotos: 'granted' },
      });
      await getButton('uploads:library.allowMore').tap();
      for (const { name } of [photos[1], photos[2], photos[4]]) {
        await page.getByRole('checkbox', { name }).tap();
      }
      await capture(page, 'device-photos');
    },
  },
];
