import { THUMBNAIL_BOUNDS } from '@homeroll/common/renditionSizes';
import { getInputArguments, readFfmpegOutput } from './ffmpeg.js';
import { getFrameFilters } from './filters.js';

// The first frames are often black or still being exposed.
const POSTER_FRAME_INDEX = 10;

/** Returns an upright frame as a PNG of about the thumbnail's size. */
export function extractPoster(video) {
  const filters = [
    // Repeating the last frame gives a shorter video a frame at that index.
    `tpad=stop_mode=clone:stop=${POSTER_FRAME_INDEX}`,
    `trim=start_frame=${POSTER_FRAME_INDEX}`,
    ...getFrameFilters(video, THUMBNAIL_BOUNDS),
    'scale=in_color_matrix=bt709:in_range=tv:flags=accurate_rnd+full_chroma_int',
    'format=rgb24',
  ];
  return readFfmpegOutput([
    ...['-threads', '2'],
    ...getInputArguments(video.filePath, video.mimeType),
    ...['-map', `0:${video.videoStreamIndex}`],
    ...['-vf', filters.join(',')],
    ...['-frames:v', '1', '-fps_mode', 'passthrough'],
    ...['-c:v', 'png', '-f', 'image2pipe', 'pipe:1'],
  ]);
}
