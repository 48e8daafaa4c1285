import { limitDecodes } from './decodeLimit.js';
import { createDisplayImage } from './image/createDisplayImage.js';
import { createThumbnail } from './image/createThumbnail.js';
import { throwUnreadableError } from './mediaErrors.js';
import { extractPoster } from './video/extractPoster.js';
import { probeVideo } from './video/probeVideo.js';

async function renderImage(filePath) {
  const { display, ...size } = await createDisplayImage(filePath);
  const thumbnail = await createThumbnail(display, size);
  return { ...size, durationSec: null, renditions: { thumbnail, display } };
}

async function renderVideo(filePath, mimeType) {
  const video = await limitDecodes(probeVideo, filePath, mimeType);
  const poster = await limitDecodes(extractPoster, video);
  if (poster.length === 0) {
    throwUnreadableError(new Error('ffmpeg decoded no frame'));
  }
  const thumbnail = await createThumbnail(poster, video);
  const { width, height, durationSec } = video;
  return { width, height, durationSec, renditions: { thumbnail } };
}

/**
 * Decodes a file into `{ width, height, durationSec, renditions }`, where
 * `renditions` maps a variant to its bytes. A job encodes a video's `display`.
 */
export function renderMedia(filePath, { kind, mimeType }) {
  return kind === 'video'
    ? renderVideo(filePath, mimeType)
    : renderImage(filePath);
}
