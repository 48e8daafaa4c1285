import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { startWorker } from '../../src/jobs/worker.js';
import { getRenditionPath } from '../../src/media/storage.js';
import { assertApiError, createTestAlbum } from '../support/fixtures.js';
import {
  assertColorNear,
  findRedQuadrant,
  readQuadrantColors,
} from '../support/mediaAssertions.js';
import { createJpeg, createVideo } from '../support/mediaFixtures.js';
import { createTestServer } from '../support/testServer.js';
import { uploadFile, uploadPhoto } from '../support/uploadClient.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const H264_ARGUMENTS = ['-c:v', 'libx264', '-preset', 'ultrafast'];
// Black and white fields that swap on every frame.
const COMB_FILTER = `geq=lum='255*mod(Y+N,2)':cb=128:cr=128`;
const MADRID_LOCATION = '+40.4168-003.7038/';

const server = await createTestServer();
const worker = startWorker(server.context);
after(async () => {
  await worker.stop();
  await server.close();
});
const { owner } = server;

/** Uploads a video, waits for its job, and returns what a player would get. */
async function convertVideo(options, albumId) {
  const content = await createVideo(options);
  const photo = await uploadPhoto(server, owner, { content, albumId });
  await waitUntil(
    async () => (await owner.get(`/photos/${photo.id}`)).json().isDisplayReady,
  );
  const filePath = getRenditionPath(server.context.config, photo, 'display');
  const probeOutput = execFileSync('ffprobe', [
    '-v',
    'error',
    '-show_streams',
    '-of',
    'json',
    filePath,
  ]);
  return {
    photo,
    poster: (await owner.get(photo.thumbUrl)).rawPayload,
    rendition: (await owner.get(photo.displayUrl)).rawPayload,
    streams: JSON.parse(probeOutput).streams,
  };
}

describe('a portrait H.264 video recorded in Madrid', async () => {
  const album = await createTestAlbum(owner);
  const { photo, poster, rendition, streams } = await convertVideo(
    {
      isRotated: true,
      hasAudio: true,
      creationTime: '2023-07-01T10:39:00Z',
      location: MADRID_LOCATION,
      encoderArguments: H264_ARGUMENTS,
    },
    album.id,
  );

  it('has its displayed size and duration', () => {
    assert.deepEqual(
      [photo.kind, photo.width, photo.height, photo.durationSec.toFixed(1)],
      ['video', 48, 64, '0.4'],
    );
  });

  it('has the local time of its coordinates', () => {
    assert.equal(photo.takenAt, '2023-07-01T12:39:00+02:00');
  });

  it('sorts after a photo taken an hour earlier', async () => {
    const content = await createJpeg({ takenAt: '2023:07:01 11:39:00' });
    await uploadPhoto(server, owner, { content, albumId: album.id });

    const { photos } = (await owner.get(`/albums/${album.id}/photos`)).json();
    assert.deepEqual(
      photos.map(({ kind }) => kind),
      ['image', 'video'],
    );
  });

  it('has an upright poster', async () => {
    assert.equal(await findRedQuadrant(poster), 'top-right');
  });

  it('keeps its colours in the poster', async () => {
    const colors = await readQuadrantColors(poster);
    assertColorNear(colors[3], [0x20, 0x60, 0xc0], 8);
  });

  it('is remuxed with its rotation', () => {
    const [{ profile, side_data_list: sideData }] = streams;
    assert.deepEqual(
      [profile, sideData[0].rotation],
      ['Constrained Baseline', -90],
    );
  });

  it('can start playing before it has downloaded', () => {
    assert.ok(rendition.indexOf('moov') < rendition.indexOf('mdat'));
  });

  it('has no location in its rendition', () => {
    assert.doesNotMatch(rendition.toString('latin1'), /loci|xyz|40\.41/);
  });
});

describe('an interlaced MTS video with non-square pixels', async () => {
  const { photo, poster, streams } = await convertVideo({
    container: 'mts',
    hasAudio: true,
    encoderArguments: [
      ...H264_ARGUMENTS,
      ...[
        '-vf',
        `${COMB_FILTER},setsar=3/2,setfield=tff`,
        '-flags',
        '+ildct',
        '-c:a',
        'ac3',
      ],
    ],
  });

  it('is unstretched in its size, poster and rendition', async () => {
    const sizes = [photo, await sharp(poster).metadata(), streams[0]];
    assert.deepEqual(
      sizes.map(({ width, height }) => `${width}x${height}`),
      ['96x48', '96x48', '96x48'],
    );
    assert.equal(streams[0].sample_aspect_ratio, '1:1');
  });

  it('is deinterlaced', async () => {
    const pixels = await sharp(poster).greyscale().raw().toBuffer();
    const rowDifference = Math.abs(pixels[20 * 96] - pixels[21 * 96]);
    assert.ok(rowDifference < 20, `Adjacent rows differ by ${rowDifference}`);
  });

  it('gets AAC audio', () => {
    assert.equal(streams[1].codec_name, 'aac');
  });
});

describe('a rotated 10-bit HLG video', async () => {
  const { poster, streams } = await convertVideo({
    container: 'mov',
    isRotated: true,
    encoderArguments: [
      ...H264_ARGUMENTS,
      '-vf',
      'zscale=min=170m:pin=709:tin=709:m=2020_ncl:p=2020:t=arib-std-b67:npl=203,format=yuv420p10le',
      ...['-colorspace', 'bt2020nc', '-color_primaries', 'bt2020'],
      ...['-color_trc', 'arib-std-b67'],
    ],
  });

  it('has a tone-mapped poster', async () => {
    // Read as BT.709, this red has about 90 of green.
    const [, [red, green]] = await readQuadrantColors(poster);
    assert.ok(red > 150 && green < 40, `Red is ${red} and green is ${green}`);
  });

  it('has an 8-bit BT.709 rendition', () => {
    const [stream] = streams;
    assert.deepEqual(
      [stream.pix_fmt, stream.color_primaries, stream.color_transfer],
      ['yuv420p', 'bt709', 'bt709'],
    );
  });

  it('is rotated once in its rendition', () => {
    const [stream] = streams;
    assert.deepEqual(
      [stream.width, stream.height, stream.side_data_list],
      [48, 64, undefined],
    );
  });
});

it('scales a video down to 1080p', async () => {
  const { streams } = await convertVideo({
    width: 3840,
    height: 64,
    durationSec: 0.04,
    encoderArguments: H264_ARGUMENTS,
  });
  assert.deepEqual([streams[0].width, streams[0].height], [1920, 32]);
});

for (const [container, codec] of [
  ['3gp', 'h263'],
  ['avi', 'mjpeg'],
  ['webm', 'libvpx'],
]) {
  it(`converts ${codec} in ${container} to H.264`, async () => {
    const { streams } = await convertVideo({
      container,
      width: 128,
      height: 96,
      encoderArguments: ['-c:v', codec],
    });
    assert.equal(streams[0].codec_name, 'h264');
  });
}

describe('refused files', () => {
  const cases = [
    [
      'an MP4 with only audio',
      () => createVideo({ hasAudio: true, encoderArguments: ['-vn'] }),
      415,
      'UNSUPPORTED_MEDIA_TYPE',
    ],
    [
      'a truncated MP4',
      async () => (await createVideo()).subarray(0, 500),
      422,
      'UNREADABLE_MEDIA',
    ],
  ];
  for (const [title, createContent, expectedStatus, expectedCode] of cases) {
    it(`answers ${expectedCode} for ${title}`, async () => {
      const response = await uploadFile(server.app, owner.headers, {
        content: await createContent(),
        fileName: 'clip.mp4',
      });
      assertApiError(response, expectedStatus, expectedCode);
    });
  }
});
