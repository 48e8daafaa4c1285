import { limitDecodes } from './decodeLimit.js';
import { encodeThumbnail } from './image/encoders.js';
import { openImage } from './image/openImage.js';
import { renderImage } from './image/renderImage.js';
import { throwUnreadableError } from './mediaErrors.js';
import { extractPoster } from './video/extractPoster.js';
import { probeVideo } from './video/probeVideo.js';

async function renderVideo(filePath, mimeType) {
  const video = await probeVideo(filePath, mimeType);
  const poster = await extractPoster(video);
  if (poster.length === 0) {
    throwUnreadableError(new Error('ffmpeg decoded no frame'));
  }
  const thumbnail = await encodeThumbnail(openImage(poster), video);
  const { width, height, durationSec } = video;
  return { width, height, durationSec, renditions: { thumbnail } };
}

/**
 * Decodes a file into `{ width, height, durationSec?, renditions }`, where
 * `renditions` maps a variant to its bytes. It always has `thumbnail`, and
 * never a video's `display`; renderImage describes `canDeferDisplay`.
 */
export function renderMedia(filePath, { kind, mimeType, canDeferDisplay }) {
  return kind === 'video'
    ? limitDecodes(renderVideo, filePath, mimeType)
    : renderImage(filePath, { canDeferDisplay });
}
