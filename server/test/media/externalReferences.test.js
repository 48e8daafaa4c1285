import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { probeVideo } from '../../src/media/video/probeVideo.js';
import { assertApiError } from '../support/fixtures.js';
import { createVideo } from '../support/mediaFixtures.js';
import { createTestServer } from '../support/testServer.js';
import { uploadFile } from '../support/uploadClient.js';

const server = await createTestServer();
const { dataDirectory } = server.context.config;
const otherVideo = await createVideo({ container: 'ts' });
await writeFile(path.join(dataDirectory, 'other.ts'), otherVideo);

let requestCount = 0;
const videoServer = createServer((request, response) => {
  requestCount += 1;
  response.end(otherVideo);
}).listen(0, '127.0.0.1');
await once(videoServer, 'listening');
const otherVideoUrl = `http://127.0.0.1:${videoServer.address().port}/other.ts`;

after(() => {
  videoServer.close();
  return server.close();
});

function createPlaylist(segmentLocation) {
  return `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${segmentLocation}\n#EXT-X-ENDLIST\n`;
}

function uploadText(text, fileName) {
  return uploadFile(server.app, server.owner.headers, {
    content: Buffer.from(text),
    fileName,
  });
}

for (const [title, playlist] of [
  ['a list of files', 'ffconcat version 1.0\nfile other.ts\n'],
  ['a playlist of a file', createPlaylist('other.ts')],
  ['a playlist of a URL', createPlaylist(otherVideoUrl)],
]) {
  describe(title, () => {
    it('is refused as an upload', async () => {
      const response = await uploadText(playlist, 'clip.mp4');

      assertApiError(response, 415, 'UNSUPPORTED_MEDIA_TYPE');
    });

    it('is not followed by ffmpeg if it is taken for an MP4', async () => {
      const filePath = path.join(dataDirectory, 'clip.m3u8');
      await writeFile(filePath, playlist);

      await assert.rejects(probeVideo(filePath, 'video/mp4'), {
        code: 'UNREADABLE_MEDIA',
      });
      assert.equal(requestCount, 0);
    });
  });
}

it('refuses an SVG that has the signature of an AVIF', async () => {
  const response = await uploadText(
    '<!--ftypavif--><svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'photo.avif',
  );

  assertApiError(response, 415, 'UNSUPPORTED_MEDIA_TYPE');
});
