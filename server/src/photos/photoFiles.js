/** The columns that locate and describe a photo's files. */
export const PHOTO_FILE_COLUMNS = `photos.id, photos.kind, photos.sha256,
  photos.original_path AS "originalPath", photos.file_name AS "fileName",
  photos.mime_type AS "mimeType", photos.size_bytes AS "sizeBytes",
  photos.is_display_ready AS "isDisplayReady"`;
