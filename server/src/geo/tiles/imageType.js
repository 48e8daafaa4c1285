/** Returns the media type of a PNG, JPEG or WebP `content`, else null. */
export function detectImageType(content) {
  const header = content.toString('latin1', 0, 12);
  if (header.startsWith('\x89PNG')) {
    return 'image/png';
  }
  if (header.startsWith('\xFF\xD8\xFF')) {
    return 'image/jpeg';
  }
  return header.startsWith('RIFF') && header.endsWith('WEBP')
    ? 'image/webp'
    : null;
}
