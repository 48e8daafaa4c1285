import { fitSize } from '@homeroll/common/renditionSizes';

const MIN_HD_SHORT_SIDE = 720;

function getToneMapFilters({ colorMatrix, colorPrimaries }) {
  return [
    // zscale refuses a frame with an untagged matrix or primaries.
    `setparams=colorspace=${colorMatrix ?? 'bt2020nc'}:color_primaries=${colorPrimaries ?? 'bt2020'}`,
    'zscale=transfer=linear:npl=100',
    'format=gbrpf32le',
    'zscale=primaries=bt709',
    'tonemap=hable:desat=0',
    'zscale=transfer=bt709:matrix=bt709:range=tv',
  ];
}

// Players assume BT.709 for untagged HD video; ffmpeg always assumes BT.601.
function getInputMatrix(video) {
  const isHd = Math.min(video.width, video.height) >= MIN_HD_SHORT_SIDE;
  return video.colorMatrix === null && isHd ? 'bt709' : 'auto';
}

// 4:2:0 chroma needs even dimensions.
function roundToEven(length) {
  return Math.max(2, length - (length % 2));
}

/**
 * Returns the filters that make progressive, square-pixel BT.709 frames within
 * `bounds`. ffmpeg applies the rotation before them.
 */
export function getFrameFilters(video, bounds) {
  const { width, height } = fitSize(video, bounds);
  const scaleFilter = `scale=${roundToEven(width)}:${roundToEven(height)}`;
  const colorFilters = video.isHdr
    ? [scaleFilter, ...getToneMapFilters(video)]
    : [
        `${scaleFilter}:in_color_matrix=${getInputMatrix(video)}:out_color_matrix=bt709:out_range=tv`,
      ];
  return [
    ...(video.isInterlaced ? ['yadif'] : []),
    ...colorFilters,
    'format=yuv420p',
    'setsar=1',
  ];
}
