import {
  assertPixelCount,
  createUnsupportedTypeError,
} from '../mediaErrors.js';
import { getInputArguments, runFfprobe } from './ffmpeg.js';

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];

function getPixelAspectRatio(stream) {
  const [width, height] = (stream.sample_aspect_ratio ?? '').split(':');
  return Number(width) / Number(height) || 1;
}

function getDisplayedSize(stream) {
  const width = Math.round(stream.width * getPixelAspectRatio(stream));
  const rotationDegrees =
    stream.side_data_list?.find(sideData => 'rotation' in sideData)?.rotation ??
    0;
  // Phones store portrait video as landscape frames rotated by 90 or 270.
  return Math.abs(rotationDegrees) % 180 === 90
    ? { width: stream.height, height: width }
    : { width, height: stream.height };
}

/** Describes a video's main streams. `width` and `height` are as displayed. */
export async function probeVideo(filePath, mimeType) {
  const { streams, format } = await runFfprobe([
    ...getInputArguments(filePath, mimeType),
    ...['-show_streams', '-show_format'],
  ]);
  const video = streams.find(
    stream => stream.width > 0 && !stream.disposition.attached_pic,
  );
  if (!video) {
    throw createUnsupportedTypeError(`${mimeType} without a video stream`);
  }
  const size = getDisplayedSize(video);
  assertPixelCount(video);
  assertPixelCount(size);
  // An iPhone's spatial audio track has no codec that ffmpeg knows.
  const audio = streams.find(
    stream => stream.codec_type === 'audio' && stream.codec_name,
  );

  return {
    filePath,
    mimeType,
    ...size,
    durationSec: Number(format.duration) || null,
    videoStreamIndex: video.index,
    videoCodec: video.codec_name,
    pixelFormat: video.pix_fmt,
    colorMatrix: video.color_space ?? null,
    colorPrimaries: video.color_primaries ?? null,
    hasSquarePixels: getPixelAspectRatio(video) === 1,
    isHdr: HDR_TRANSFERS.includes(video.color_transfer),
    isInterlaced: INTERLACED_FIELD_ORDERS.includes(video.field_order),
    audioStreamIndex: audio?.index ?? null,
    audioCodec: audio?.codec_name ?? null,
  };
}
