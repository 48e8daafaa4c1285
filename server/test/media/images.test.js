import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { assertApiError } from '../support/fixtures.js';
import {
  assertColorNear,
  findRedQuadrant,
  readQuadrantColors,
} from '../support/mediaAssertions.js';
import {
  createJpeg,
  createTestImage,
  readHeicFixture,
} from '../support/mediaFixtures.js';
import { seedPlaces } from '../support/places.js';
import { createTestServer } from '../support/testServer.js';
import { uploadFile, uploadPhoto } from '../support/uploadClient.js';

// Any zone but UTC reveals a time that is shifted to the server's.
process.env.TZ = 'Asia/Shanghai';

const BLUE = [0x20, 0x60, 0xc0];
const LIMA = { lat: -12.0464, lon: -77.0428 };

const server = await createTestServer();
after(() => server.close());
await seedPlaces(server.db, { minPopulation: 5_000_000 });

async function uploadImage(contentPromise, fileName) {
  const content = await contentPromise;
  return uploadPhoto(server, server.owner, { content, fileName });
}

async function downloadBytes(url) {
  return (await server.owner.get(url)).rawPayload;
}

async function readSize(url) {
  const { width, height } = await sharp(await downloadBytes(url)).metadata();
  return [width, height];
}

describe('formats', () => {
  for (const format of ['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff']) {
    it(`recognises ${format} under a wrong name`, async () => {
      const content = createTestImage().toFormat(format).toBuffer();
      const { kind, mimeType } = await uploadImage(content, 'clip.mov');
      assert.deepEqual([kind, mimeType], ['image', `image/${format}`]);
    });
  }
});

describe('metadata', () => {
  it('returns a time without an offset unshifted', async () => {
    const photo = await uploadImage(
      createJpeg({ takenAt: '2019:09:26 16:38:00' }),
    );
    assert.equal(photo.takenAt, '2019-09-26T16:38:00');
  });

  it('uses the offset of the capture, not of a later edit', async () => {
    const photo = await uploadImage(
      createJpeg({
        takenAt: '2019:12:31 23:59:30',
        utcOffset: '-05:00',
        editUtcOffset: '+01:00',
      }),
    );
    assert.equal(photo.takenAt, '2019-12-31T23:59:30-05:00');
  });

  it('accepts a time with hour 24', async () => {
    const photo = await uploadImage(
      createJpeg({ takenAt: '2019:01:01 24:04:20' }),
    );
    assert.equal(photo.takenAt, '2019-01-01T00:04:20');
  });

  it('leaves a photo with a zeroed date undated', async () => {
    const photo = await uploadImage(
      createJpeg({ takenAt: '0000:00:00 00:00:00' }),
    );
    assert.equal(photo.takenAt, null);
  });

  it('reads southern and western coordinates, and names their place', async () => {
    const { lat, lon, placeName, country } = await uploadImage(
      createJpeg(LIMA),
    );
    assert.deepEqual(
      { lat, lon, placeName, country },
      { ...LIMA, placeName: 'Lima', country: 'Peru' },
    );
  });

  it('treats coordinates 0, 0 as absent', async () => {
    const photo = await uploadImage(createJpeg({ lat: 0, lon: 0 }));
    assert.deepEqual(
      [photo.lat, photo.lon, photo.placeName],
      [null, null, null],
    );
  });

  it('reads the camera', async () => {
    const photo = await uploadImage(
      createJpeg({ make: 'Apple', model: 'iPhone 11' }),
    );
    assert.equal(photo.camera, 'Apple iPhone 11');
  });

  it('lists each person once', async () => {
    const photo = await uploadImage(
      createJpeg({ people: ['Jürgen', 'Anna', 'Jürgen'] }),
    );
    assert.deepEqual(photo.people.toSorted(), ['Anna', 'Jürgen']);
  });
});

describe('orientation', () => {
  const cases = [
    [2, [64, 48], 'top-right'],
    [3, [64, 48], 'bottom-right'],
    [6, [48, 64], 'top-right'],
    [8, [48, 64], 'bottom-left'],
  ];
  for (const [orientation, expectedSize, expectedQuadrant] of cases) {
    it(`applies EXIF orientation ${orientation}`, async () => {
      const photo = await uploadImage(createJpeg({ orientation }));
      assert.deepEqual([photo.width, photo.height], expectedSize);
      assert.deepEqual(await readSize(photo.thumbUrl), expectedSize);
      assert.equal(
        await findRedQuadrant(await downloadBytes(photo.thumbUrl)),
        expectedQuadrant,
      );
    });
  }

  it('rotates a HEIC with container and EXIF rotation once', async () => {
    const photo = await uploadImage(readHeicFixture());
    assert.deepEqual([photo.width, photo.height], [64, 128]);
    assert.equal(
      await findRedQuadrant(await downloadBytes(photo.thumbUrl)),
      'top-right',
    );
  });
});

describe('colour', () => {
  async function createNclxHeic() {
    const content = await readHeicFixture();
    // Primaries 12, transfer 13, matrix 6 and full range replace the profile.
    const nclxBox = Buffer.from('nclx\0\x0c\0\x0d\0\x06\x80', 'latin1');
    nclxBox.copy(content, content.indexOf('colrprof') + 'colr'.length);
    return content;
  }

  // Without its profile, the Display P3 blue has 18 more of red.
  const cases = [
    ['JPEG', () => createTestImage().withIccProfile('p3').jpeg().toBuffer()],
    [
      '16-bit PNG',
      () =>
        createTestImage()
          .toColourspace('rgb16')
          .withIccProfile('p3')
          .png()
          .toBuffer(),
    ],
    ['HEIC', readHeicFixture],
    ['HEIC without an ICC profile', createNclxHeic],
  ];
  for (const [title, createContent] of cases) {
    it(`keeps the colours of a Display P3 ${title}`, async () => {
      const photo = await uploadImage(createContent());
      const colors = await readQuadrantColors(
        await downloadBytes(photo.thumbUrl),
      );
      assertColorNear(colors[3], BLUE, 10);
    });
  }

  it('keeps the colours of a CMYK JPEG', async () => {
    // BLUE is outside the gamut of printing inks.
    const image = createTestImage({ color: 'rgb(96, 144, 112)' })
      .toColourspace('cmyk')
      .withIccProfile('cmyk');
    const photo = await uploadImage(image.jpeg().toBuffer());
    const colors = await readQuadrantColors(
      await downloadBytes(photo.thumbUrl),
    );
    assertColorNear(colors[3], [96, 144, 112], 10);
  });

  it('draws transparency as white', async () => {
    const content = sharp({
      create: { width: 8, height: 8, channels: 4, background: '#00000000' },
    }).png();
    const photo = await uploadImage(content.toBuffer());
    const [color] = await readQuadrantColors(
      await downloadBytes(photo.thumbUrl),
    );
    assertColorNear(color, [255, 255, 255], 2);
  });
});

describe('renditions', () => {
  it('have short sides of 400 and 1440 pixels', async () => {
    const photo = await uploadImage(
      createJpeg({ width: 1800, height: 1500, orientation: 6 }),
    );
    assert.deepEqual(await readSize(photo.thumbUrl), [400, 480]);
    assert.deepEqual(await readSize(photo.displayUrl), [1440, 1728]);
  });

  it("bound a panorama's long side", async () => {
    const photo = await uploadImage(createJpeg({ width: 10_240, height: 160 }));
    assert.deepEqual(await readSize(photo.thumbUrl), [1600, 25]);
    assert.deepEqual(await readSize(photo.displayUrl), [8192, 128]);
  });

  it('carry no EXIF or XMP', async () => {
    const photo = await uploadImage(createJpeg({ ...LIMA, people: ['Anna'] }));
    for (const url of [photo.thumbUrl, photo.displayUrl]) {
      const { exif, xmp } = await sharp(await downloadBytes(url)).metadata();
      assert.deepEqual([exif, xmp], [undefined, undefined]);
    }
  });

  it("include a ThumbHash of the photo's colour", async () => {
    const photo = await uploadImage(createJpeg({ color: 'red' }));
    const { r, g, b } = thumbHashToAverageRGBA(
      Buffer.from(photo.thumbHash, 'base64'),
    );
    assertColorNear([r, g, b], [1, 0, 0], 0.1);
  });
});

describe('refused files', () => {
  async function createOversizedJpeg() {
    const content = await createTestImage().jpeg().toBuffer();
    const frameOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
    content.writeUInt16BE(20_000, frameOffset + 5);
    content.writeUInt16BE(20_000, frameOffset + 7);
    return content;
  }

  const cases = [
    ['an empty file', () => Buffer.alloc(0), 422, 'EMPTY_FILE'],
    ['text', () => Buffer.from('Shopping list'), 415, 'UNSUPPORTED_MEDIA_TYPE'],
    [
      'an SVG',
      () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
      415,
      'UNSUPPORTED_MEDIA_TYPE',
    ],
    [
      'a truncated JPEG',
      async () => (await createJpeg({ width: 640 })).subarray(0, -100),
      422,
      'UNREADABLE_MEDIA',
    ],
    [
      'a truncated HEIC',
      async () => (await readHeicFixture()).subarray(0, 1000),
      422,
      'UNREADABLE_MEDIA',
    ],
    ['a JPEG of 400 megapixels', createOversizedJpeg, 422, 'TOO_MANY_PIXELS'],
  ];
  for (const [title, createContent, expectedStatus, expectedCode] of cases) {
    it(`answers ${expectedCode} for ${title}`, async () => {
      const response = await uploadFile(server.app, server.owner.headers, {
        content: await createContent(),
      });
      assertApiError(response, expectedStatus, expectedCode);
    });
  }
});
