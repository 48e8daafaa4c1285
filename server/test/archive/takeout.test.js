import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTakeoutJson } from '../../src/archive/import/takeoutJson.js';
import {
  isYearDirectoryName,
  matchTakeoutSidecars,
} from '../../src/archive/import/takeoutNames.js';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 200 };
const LONG_STEM = 'Screenshot_20190926-163800_Some_Long_App_Names';

/** Returns the name of each media file's sidecar. `titles` maps sidecar names to titles. */
function matchNames(mediaNames, titles) {
  const sidecars = Object.entries(titles).map(([name, title]) => ({
    name,
    title,
  }));
  const matches = matchTakeoutSidecars(mediaNames, sidecars);
  return mediaNames.map(name => matches.get(name)?.name);
}

for (const [mediaName, sidecarName] of [
  ['IMG.jpg', 'IMG.jpg.json'],
  ['IMG.JPG', 'IMG.jpg.json'],
  ['IMG.jpg', 'IMG.json'],
  ['IMG.jpg', 'IMG.jpg.supplemental-metadata.json'],
  ['IMG.jpg', 'IMG.jpg.suppl.json'],
  ['IMG.jpg', 'IMG.jpg..json'],
  ['IMG(1).jpg', 'IMG.jpg(1).json'],
  ['IMG(1).jpg', 'IMG(1).jpg.json'],
  ['IMG(2).jpg', 'IMG.jpg.supplemental-metadata(2).json'],
  ['IMG-edited.jpg', 'IMG.jpg.json'],
  ['IMG-edited(1).jpg', 'IMG.jpg(1).json'],
  ['IMG-modifié.jpg'.normalize('NFD'), 'IMG.jpg.json'],
  ['PXL.PORTRAIT-modifié.jpg', 'PXL.PORTRAIT.jpg.json'],
  ['IMG~2.jpg', 'IMG~2.jpg.supplemental-metadata.json'],
  ['03.03.13 - 1', '03.03.13 - 1.supplemental-metadata.json'],
  ['Straße.jpg', 'Straße.jpg.json'],
  [`${LONG_STEM}X.jpg`, `${LONG_STEM}.json`],
  [`${LONG_STEM}X(1).jpg`, `${LONG_STEM}(1).json`],
  [`${LONG_STEM.slice(0, 42)}-edit.jpg`, `${LONG_STEM.slice(0, 42)}.jpg.json`],
]) {
  test(`matches ${mediaName} to ${sidecarName}`, () => {
    assert.deepEqual(matchNames([mediaName], { [sidecarName]: '' }), [
      sidecarName,
    ]);
  });
}

for (const [mediaName, sidecarName] of [
  ['IMG(1).jpg', 'IMG.jpg.json'],
  ['IMG.jpg', 'IMG.jpg(1).json'],
  ['IMG.png', 'IMG.jpg.json'],
  ['IMG_12.jpg', 'IMG_1.json'],
  ['IMG-2.jpg', 'IMG.jpg.json'],
]) {
  test(`does not match ${mediaName} to ${sidecarName}`, () => {
    assert.deepEqual(matchNames([mediaName], { [sidecarName]: '' }), [
      undefined,
    ]);
  });
}

test("gives a Live Photo's video the sidecar of its photo", () => {
  assert.equal(
    matchNames(['IMG.HEIC', 'IMG.MP4'], { 'IMG.HEIC.json': '' })[1],
    'IMG.HEIC.json',
  );
});

test("gives a Pixel motion photo's video the sidecar of its photo", () => {
  assert.equal(
    matchNames(['PXL.MP.jpg', 'PXL.MP'], { 'PXL.MP.jpg.json': '' })[1],
    'PXL.MP.jpg.json',
  );
});

test('tells truncated sidecars apart by their titles', () => {
  const titles = {
    [`${LONG_STEM}.json`]: `${LONG_STEM}B_2.jpg`,
    [`${LONG_STEM}(1).json`]: `${LONG_STEM}A_1.jpg`,
  };
  assert.deepEqual(
    matchNames([`${LONG_STEM}A.jpg`, `${LONG_STEM}B.jpg`], titles),
    [`${LONG_STEM}(1).json`, `${LONG_STEM}.json`],
  );
});

test('matches any name and its repeats as Takeout truncates and numbers them', () => {
  const stemArbitrary = fc.string({
    unit: fc.constantFrom(...'aB1_ éßя写'),
    minLength: 1,
    maxLength: 70,
    size: 'max',
  });
  const property = fc.property(
    stemArbitrary,
    fc.constantFrom('', '.supplemental-metadata'),
    (stem, suffix) => {
      const counters = ['', '(1)', '(2)'];
      const title = `${stem}.jpg`;
      const mediaNames = counters.map(
        counter => `${stem.slice(0, 47)}${counter}.jpg`,
      );
      const sidecarNames = counters.map(
        counter => `${(title + suffix).slice(0, 46)}${counter}.json`,
      );
      const titles = Object.fromEntries(
        sidecarNames.map(name => [name, title]),
      );
      assert.deepEqual(matchNames(mediaNames, titles), sidecarNames);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('recognizes translated year directories', () => {
  const names = [
    'Photos from 2019',
    'Photos de 2019',
    'Foto_s uit 2019',
    'Zdjęcia z 2019',
    'Фото 2019 г.',
    '2019 年の写真',
  ];
  assert.deepEqual(
    [...names, 'Rome 2019', '2019'].filter(isYearDirectoryName),
    names,
  );
});

test('uses geoDataExif where geoData is zero', () => {
  const { metadata } = parseTakeoutJson('a.json', {
    geoData: { latitude: 0, longitude: 0 },
    geoDataExif: { latitude: 0, longitude: 32.5 },
  });
  assert.deepEqual([metadata.lat, metadata.lon], [0, 32.5]);
});

test('names the field of a timestamp in milliseconds', () => {
  assert.throws(
    () =>
      parseTakeoutJson('a.json', {
        photoTakenTime: { timestamp: '1577853000000' },
      }),
    /photoTakenTime\.timestamp: expected seconds/,
  );
});

test("ignores the title in another program's JSON", () => {
  assert.equal(parseTakeoutJson('clip.info.json', { title: 'A clip' }), null);
});

test('parses any JSON, or throws INVALID_INPUT', () => {
  const value = fc.jsonValue({ maxDepth: 2 });
  const sidecar = fc.record(
    {
      title: value,
      albumData: value,
      photoTakenTime: fc.oneof(value, fc.record({ timestamp: value })),
      geoData: fc.oneof(
        value,
        fc.record({ latitude: value, longitude: value }),
      ),
      people: fc.oneof(value, fc.array(fc.record({ name: value }))),
    },
    { requiredKeys: [] },
  );
  const property = fc.property(fc.oneof(value, sidecar), document => {
    let outcome;
    try {
      outcome = parseTakeoutJson('metadata.json', document)?.kind ?? 'ignored';
    } catch (error) {
      outcome = error.code;
    }
    assert.ok(['photo', 'album', 'ignored', 'INVALID_INPUT'].includes(outcome));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
