import { fitSize, VIDEO_BOUNDS } from '@homeroll/common/renditionSizes';
import { getInputArguments, runBackgroundFfmpeg } from './ffmpeg.js';
import { getFrameFilters } from './filters.js';
import { probeVideo } from './probeVideo.js';

const SEI_UNIT_TYPE = 6;

function canRemux(video) {
  return (
    video.videoCodec === 'h264' &&
    ['yuv420p', 'yuvj420p'].includes(video.pixelFormat) &&
    video.hasSquarePixels &&
    !video.isHdr &&
    !video.isInterlaced &&
    fitSize(video, VIDEO_BOUNDS).width === video.width &&
    // AVI has no presentation timestamps for a copied stream to keep.
    video.mimeType !== 'video/vnd.avi'
  );
}

function getVideoArguments(video) {
  if (canRemux(video)) {
    // Camcorders write the date and GPS position into SEI units.
    return [
      ...['-c:v', 'copy'],
      ...['-bsf:v', `filter_units=remove_types=${SEI_UNIT_TYPE}`],
    ];
  }
  return [
    ...['-vf', getFrameFilters(video, VIDEO_BOUNDS).join(',')],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23'],
    ...['-maxrate', '10M', '-bufsize', '20M', '-fps_mode', 'vfr'],
    ...['-colorspace', 'bt709', '-color_range', 'tv'],
    ...['-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ];
}

function getAudioArguments({ audioStreamIndex, audioCodec }) {
  if (audioStreamIndex === null) {
    return [];
  }
  const codecArguments =
    audioCodec === 'aac'
      ? ['-c:a', 'copy']
      : ['-c:a', 'aac', '-ac', '2', '-ar', '48000'];
  return ['-map', `0:${audioStreamIndex}`, ...codecArguments];
}

/** Writes a fast-start H.264/AAC MP4 without metadata to `outputPath`. */
export async function encodeVideo(filePath, mimeType, outputPath, signal) {
  const video = await probeVideo(filePath, mimeType);
  await runBackgroundFfmpeg(
    [
      ...getInputArguments(filePath, mimeType),
      ...['-map', `0:${video.videoStreamIndex}`],
      ...getVideoArguments(video),
      ...getAudioArguments(video),
      ...['-map_metadata', '-1', '-map_chapters', '-1'],
      ...['-movflags', '+faststart', '-f', 'mp4', `file:${outputPath}`],
    ],
    signal,
  );
}
