import fc from 'fast-check';
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { formatXmpSidecar } from '../../src/archive/export/xmpSidecar.js';
import { readXmpSidecar } from '../../src/archive/import/xmpSidecar.js';
import {
  createTree,
  importAs,
  importTree,
  listAlbumContents,
  listChecksums,
  listOwnAlbums,
} from '../support/archiveFixtures.js';
import { createJpeg } from '../support/mediaFixtures.js';
import { createTestServer } from '../support/testServer.js';

// 2020-01-01 04:30 UTC, which is still 2019 in New York.
const SIDECAR = {
  title: 'a.jpg',
  creationTime: { timestamp: '1700000000' },
  photoTakenTime: { timestamp: '1577853000' },
  geoData: { latitude: 40.7128, longitude: -74.006, altitude: 0 },
  people: [{ name: 'Zoë' }],
};
const NO_POSITION = { latitude: 0, longitude: 0, altitude: 0 };

const LIGHTROOM_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:exif="http://ns.adobe.com/exif/1.0/"
  xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/"
  exif:DateTimeOriginal="1984-07-01T12:00:00"
  exif:GPSLatitude="33,30.0S" exif:GPSLongitude="70,45.0W">
<Iptc4xmpExt:PersonInImage><rdf:Bag><rdf:li>Zoë</rdf:li></rdf:Bag></Iptc4xmpExt:PersonInImage>
</rdf:Description></rdf:RDF></x:xmpmeta>`;

const server = await createTestServer();
after(() => server.close());

async function getFirstPhotoMetadata(user) {
  const [{ takenAt, lat, lon, people }] = (await listOwnAlbums(user))[0].photos;
  return { takenAt, lat, lon, people };
}

/** Imports one JPEG with `sidecar` as its Takeout JSON, and returns its metadata. */
async function importWithSidecar(sidecar, { exif, ...options } = {}) {
  const { user } = await importTree(
    server,
    { 'a.jpg': createJpeg(exif), 'a.jpg.supplemental-metadata.json': sidecar },
    options,
  );
  return getFirstPhotoMetadata(user);
}

test('takes the local time, position and people from a Takeout sidecar', async () => {
  assert.deepEqual(await importWithSidecar(SIDECAR), {
    takenAt: '2019-12-31T23:30:00-05:00',
    lat: 40.7128,
    lon: -74.006,
    people: ['Zoë'],
  });
});

test("prefers the file's own date and position", async () => {
  const exif = { takenAt: '2010:05:01 10:00:00', lat: 48.5, lon: 2.25 };
  const { takenAt, lat } = await importWithSidecar(SIDECAR, { exif });
  assert.deepEqual([takenAt, lat], ['2010-05-01T10:00:00', 48.5]);
});

test('reads zero coordinates as no position', async () => {
  const { lat, lon } = await importWithSidecar({
    ...SIDECAR,
    geoData: NO_POSITION,
  });
  assert.deepEqual([lat, lon], [null, null]);
});

test('converts a UTC time without a position to the given zone', async () => {
  const { takenAt } = await importWithSidecar(
    { ...SIDECAR, geoData: NO_POSITION },
    { timeZone: 'Asia/Tokyo' },
  );
  assert.equal(takenAt, '2020-01-01T13:30:00+09:00');
});

test('reads a sidecar with a byte order mark', async () => {
  const { people } = await importWithSidecar(
    `\uFEFF${JSON.stringify(SIDECAR)}`,
  );
  assert.deepEqual(people, ['Zoë']);
});

for (const [name, content, expectedReason] of [
  ['a.jpg.json', '{"title": ', /Not JSON/],
  ['a.jpg.xmp', 'not XML', /Not valid XMP/],
  ['a.xmp', LIGHTROOM_XMP.slice(0, 200), /Not valid XMP/],
]) {
  test(`imports the photo and names its damaged sidecar ${name}`, async () => {
    const { report } = await importTree(server, {
      'a.jpg': createJpeg(),
      [name]: content,
    });
    assert.deepEqual([report.addedCount, report.skipped[0].path], [1, name]);
    assert.match(report.skipped[0].reason, expectedReason);
  });
}

test('titles an album from translated metadata', async () => {
  const { user } = await importTree(server, {
    'Ben_s party/a.jpg': createJpeg(),
    'Ben_s party/métadonnées.json': { title: "Ben's party" },
  });
  assert.deepEqual(await listAlbumContents(user), [["Ben's party", ['a.jpg']]]);
});

test('stores a year directory without an album or a second copy', async () => {
  const content = await createJpeg();
  const { user } = await importTree(server, {
    'Fotos von 2019/a.jpg': content,
    'Fotos von 2019/a.jpg.json': SIDECAR,
    'Fotos von 2019/b.jpg': createJpeg(),
    'Coast/a.jpg': content,
  });
  assert.deepEqual(await listAlbumContents(user), [['Coast', ['a.jpg']]]);
  assert.equal((await listChecksums(server.db, user)).length, 2);
});

test('makes an album of a directory that is only named like a year directory', async () => {
  const { user } = await importTree(server, {
    'Photos from 2019/a.jpg': createJpeg(),
  });
  assert.deepEqual(await listAlbumContents(user), [
    ['Photos from 2019', ['a.jpg']],
  ]);
});

test('completes a photo from the sidecar of a later copy', async () => {
  const content = await createJpeg();
  const { user } = await importTree(server, { 'Coast/a.jpg': content });
  await importAs(
    server,
    user,
    await createTree({
      'Photos from 2019/a.jpg': content,
      'Photos from 2019/a.jpg.json': SIDECAR,
    }),
  );
  assert.deepEqual(
    await getFirstPhotoMetadata(user),
    await importWithSidecar(SIDECAR),
  );
});

test("skips a photo in Google's trash", async () => {
  const { user } = await importTree(server, {
    'Bin/a.jpg': createJpeg(),
    'Bin/a.jpg.json': { ...SIDECAR, trashed: true },
  });
  assert.deepEqual(await listChecksums(server.db, user), []);
});

test('keeps a locked photo out of every album', async () => {
  const { report } = await importTree(
    server,
    {
      'Locked/metadata.json': { title: 'Locked' },
      'Locked/a.jpg': createJpeg(),
      'Locked/a.jpg.json': { ...SIDECAR, inLockedFolder: true },
    },
    { audience: 'everyone' },
  );
  assert.deepEqual([report.addedCount, report.albums], [1, []]);
});

for (const flag of ['archived', 'inLockedFolder', 'trashed']) {
  test(`makes no album of a directory whose sidecars are all ${flag}`, async () => {
    const { report } = await importTree(server, {
      'Hidden/a.jpg.json': { ...SIDECAR, [flag]: true },
      'Hidden/without sidecar.jpg': createJpeg(),
    });
    assert.deepEqual([report.addedCount, report.albums], [1, []]);
  });
}

test('keeps an archived photo in its album', async () => {
  const { report } = await importTree(server, {
    'Coast/metadata.json': { title: 'Coast' },
    'Coast/a.jpg': createJpeg(),
    'Coast/a.jpg.json': { ...SIDECAR, archived: true },
  });
  assert.deepEqual(report.albums, [{ title: 'Coast', isNew: true }]);
});

for (const xmpName of ['a.jpg.xmp', 'A.XMP']) {
  test(`takes the date, position and people from ${xmpName}`, async () => {
    const { user } = await importTree(server, {
      'a.jpg': createJpeg(),
      [xmpName]: LIGHTROOM_XMP,
    });
    assert.deepEqual(await getFirstPhotoMetadata(user), {
      takenAt: '1984-07-01T12:00:00',
      lat: -33.5,
      lon: -70.75,
      people: ['Zoë'],
    });
  });
}

test('reads back every XMP sidecar that an export writes', async () => {
  const filePath = path.join(await createTree(), 'a.xmp');
  const word = fc.string({
    unit: fc.constantFrom(...'aé写<>&"\';'),
    maxLength: 8,
  });
  const metadataArbitrary = fc.record({
    takenAt: fc.constantFrom(
      null,
      '1984-07-01T12:00:00',
      '2019-12-31T23:59:30-05:00',
    ),
    lat: fc.integer({ min: -89, max: 89 }).map(degrees => degrees + 0.25),
    lon: fc.integer({ min: -179, max: 179 }).map(degrees => degrees - 0.125),
    people: fc.array(
      word.map(text => `N${text}`),
      { maxLength: 3 },
    ),
  });
  await fc.assert(
    fc.asyncProperty(metadataArbitrary, async metadata => {
      await writeFile(filePath, formatXmpSidecar(metadata));
      assert.deepEqual(await readXmpSidecar(server.context, filePath), {
        ...metadata,
      });
    }),
    { seed: 8, numRuns: 20 },
  );
});
