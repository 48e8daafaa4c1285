import { takenAtSchema } from '@homeroll/common/schemas/photo';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseMetadata } from '../../src/media/metadata/parseMetadata.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const MADRID = {
  'Composite:GPSLatitude': 40.4,
  'Composite:GPSLongitude': -3.7,
};

describe('capture time', () => {
  const cases = [
    [
      'reads hour 24 as the first hour of that day',
      { 'EXIF:DateTimeOriginal': '2019:01:01 24:04:20' },
      '2019-01-01T00:04:20',
    ],
    [
      'rejects a day that does not exist',
      { 'EXIF:DateTimeOriginal': '2019:02:30 10:00:00' },
      null,
    ],
    [
      'rejects the time of an unset clock',
      { 'QuickTime:CreateDate': '1970:01:01 00:00:00' },
      null,
    ],
    [
      'keeps the milliseconds of a burst',
      {
        'EXIF:DateTimeOriginal': '2019:01:01 10:00:00',
        'EXIF:SubSecTimeOriginal': 69,
      },
      '2019-01-01T10:00:00.690',
    ],
    [
      'prefers the original time to the digitized time',
      {
        'EXIF:CreateDate': '2021:03:29 10:37:47',
        'EXIF:DateTimeOriginal': '2021:08:30 10:37:47',
      },
      '2021-08-30T10:37:47',
    ],
    [
      'skips an invalid tag for the next one',
      {
        'EXIF:DateTimeOriginal': '0000:00:00 00:00:00',
        'XMP:DateCreated': '1987:06:05',
      },
      '1987-06-05T00:00:00',
    ],
    [
      "ignores an editor's creation time",
      { 'XMP:CreateDate': '2014:12:18 17:36:40-02:00' },
      null,
    ],
    [
      "reads a camcorder's offset",
      { 'H264:DateTimeOriginal': '2019:04:24 22:24:00+02:00 DST' },
      '2019-04-24T22:24:00+02:00',
    ],
    [
      'does not shift the local time of an AVI',
      { ...MADRID, 'RIFF:DateTimeOriginal': '2012:09:10 20:52:00' },
      '2012-09-10T20:52:00',
    ],
    [
      'converts UTC with the offset of that season',
      { ...MADRID, 'QuickTime:CreateDate': '2019:12:31 23:30:00' },
      '2020-01-01T00:30:00+01:00',
    ],
    [
      "converts UTC with the phone's stated offset",
      {
        'QuickTime:CreateDate': '2019:12:31 23:30:00',
        'QuickTime:AndroidTimeZone': '-0330',
      },
      '2019-12-31T20:00:00-03:30',
    ],
    [
      'leaves UTC unshifted without a zone',
      { 'QuickTime:CreateDate': '2019:12:31 23:30:00' },
      '2019-12-31T23:30:00',
    ],
  ];
  for (const [title, tags, expectedTakenAt] of cases) {
    it(title, () => {
      assert.equal(parseMetadata(tags).takenAt, expectedTakenAt);
    });
  }

  it('is null or a valid API time for any digits', () => {
    const dateTime = fc.stringMatching(
      /^(19|20)\d\d:[01]\d:[0-3]\d [0-2]\d:[0-6]\d:[0-6]\d(Z|[+-][0-2]\d:[0-6]\d)?$/,
    );
    const timeTag = fc.constantFrom(
      'EXIF:DateTimeOriginal',
      'QuickTime:CreateDate',
    );
    fc.assert(
      fc.property(timeTag, dateTime, (tagName, value) => {
        const { takenAt } = parseMetadata({ ...MADRID, [tagName]: value });
        takenAtSchema.nullable().parse(takenAt);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('coordinates', () => {
  const cases = [
    ['empty tags', '', ''],
    ['a latitude past the pole', 91, 10],
    ['a latitude without a longitude', 40, undefined],
  ];
  for (const [title, latitude, longitude] of cases) {
    it(`are null for ${title}`, () => {
      const { lat, lon } = parseMetadata({
        'Composite:GPSLatitude': latitude,
        'Composite:GPSLongitude': longitude,
      });
      assert.deepEqual([lat, lon], [null, null]);
    });
  }
});

describe('camera', () => {
  const cases = [
    ['Canon', 'Canon EOS R5', 'Canon EOS R5'],
    ['NIKON CORPORATION', 'NIKON D750', 'NIKON D750'],
    ['samsung', 'SM-G781B', 'Samsung SM-G781B'],
    ['OLYMPUS IMAGING CORP.', 'E-M5', 'Olympus E-M5'],
    ['OnePlus', 9, 'OnePlus 9'],
    ['LGE', 'Nexus 5', 'LG Nexus 5'],
    [undefined, 'DMC-TZ5   ', 'DMC-TZ5'],
    [undefined, undefined, null],
  ];
  for (const [make, model, expectedCamera] of cases) {
    it(`is ${expectedCamera} for make ${make} and model ${model}`, () => {
      const { camera } = parseMetadata({
        'EXIF:Make': make,
        'EXIF:Model': model,
      });
      assert.equal(camera, expectedCamera);
    });
  }
});

describe('people', () => {
  const cases = [
    [
      'MWG face regions',
      {
        'XMP:RegionInfo': {
          RegionList: [
            { Type: 'Face', Name: 'Rose' },
            { Type: 'Face' },
            { Type: 'Focus', Name: 'Centre' },
          ],
        },
      },
    ],
    [
      'Microsoft regions',
      { 'XMP:RegionInfoMP': { Regions: [{ PersonDisplayName: 'Rose' }] } },
    ],
    ['digiKam tags', { 'XMP:TagsList': ['Places/Lima', 'People/Family/Rose'] }],
  ];
  for (const [title, tags] of cases) {
    it(`come from ${title}`, () => {
      assert.deepEqual(parseMetadata(tags).people, ['Rose']);
    });
  }
});

describe('fallback', () => {
  const fallback = {
    takenAtUtc: new Date('2023-07-01T10:39:00Z'),
    lat: 40.4,
    lon: -3.7,
    people: ['Anna'],
  };

  it('fills what the file lacks', () => {
    assert.deepEqual(parseMetadata({}, fallback), {
      takenAt: '2023-07-01T12:39:00+02:00',
      lat: 40.4,
      lon: -3.7,
      camera: null,
      people: ['Anna'],
    });
  });

  it("does not replace the file's own time", () => {
    const tags = { 'EXIF:DateTimeOriginal': '2019:09:26 16:38:00' };
    assert.equal(parseMetadata(tags, fallback).takenAt, '2019-09-26T16:38:00');
  });
});

it('accepts any JSON value in any tag', () => {
  const tagName = fc.constantFrom(
    'EXIF:DateTimeOriginal',
    'EXIF:OffsetTimeOriginal',
    'EXIF:Make',
    'Composite:GPSLatitude',
    'XMP:RegionInfo',
    'XMP:RegionInfoMP',
    'XMP:PersonInImage',
    'XMP:TagsList',
  );
  fc.assert(
    fc.property(fc.dictionary(tagName, fc.jsonValue()), tags => {
      const { people } = parseMetadata(tags);
      assert.ok(people.every(name => typeof name === 'string'));
    }),
    PROPERTY_OPTIONS,
  );
});
