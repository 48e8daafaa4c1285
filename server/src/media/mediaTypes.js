const IMAGE_MIME_TYPES = [
  'image/apng',
  'image/avif',
  'image/gif',
  'image/heic',
  'image/heic-sequence',
  'image/heif',
  'image/heif-sequence',
  'image/jpeg',
  'image/png',
  'image/tiff',
  'image/webp',
];

const DEMUXERS_BY_MIME_TYPE = new Map([
  ['video/3gpp', 'mov'],
  ['video/3gpp2', 'mov'],
  ['video/matroska', 'matroska'],
  ['video/mp2t', 'mpegts'],
  ['video/mp4', 'mov'],
  ['video/quicktime', 'mov'],
  ['video/vnd.avi', 'avi'],
  ['video/webm', 'matroska'],
  ['video/x-m4v', 'mov'],
]);

export function getDemuxer(mimeType) {
  return DEMUXERS_BY_MIME_TYPE.get(mimeType);
}

/** Returns 'image', 'video', or null for an unsupported `mimeType`. */
export function getMediaKind(mimeType) {
  if (IMAGE_MIME_TYPES.includes(mimeType)) {
    return 'image';
  }
  return DEMUXERS_BY_MIME_TYPE.has(mimeType) ? 'video' : null;
}
