import { buildAlbumVisibilitySql } from '../albums/visibility.js';
import { API_PREFIX } from '../http/baseUrl.js';
import { formatTakenAt } from './takenAt.js';

/** The columns that formatPhoto reads, for the viewer `userIdSql`. */
export function buildPhotoColumnsSql(userIdSql) {
  return `photos.id, photos.uploader_id, photos.kind, photos.taken_at,
    photos.utc_offset_minutes, photos.lat, photos.lon, photos.place_name,
    photos.country, photos.camera, to_json(photos.people) AS people,
    photos.width, photos.height, photos.duration_sec, photos.thumb_hash,
    photos.is_display_ready, photos.file_name, photos.mime_type,
    photos.size_bytes,
    (SELECT display_name FROM users WHERE id = photos.uploader_id)
      AS uploader_name,
    to_json(ARRAY(
      SELECT id FROM albums
      WHERE id = ANY (photos.album_ids) AND ${buildAlbumVisibilitySql(userIdSql)}
    )) AS album_ids`;
}

export function getRenditionUrl(photoId, rendition) {
  return `${API_PREFIX}/photos/${photoId}/${rendition}`;
}

export function formatPhoto(row) {
  return {
    id: row.id,
    albumIds: row.album_ids,
    uploaderId: row.uploader_id,
    uploaderName: row.uploader_name,
    kind: row.kind,
    takenAt: formatTakenAt(row.taken_at, row.utc_offset_minutes),
    lat: row.lat,
    lon: row.lon,
    placeName: row.place_name,
    country: row.country,
    camera: row.camera,
    people: row.people,
    width: row.width,
    height: row.height,
    durationSec: row.duration_sec,
    thumbHash: row.thumb_hash,
    isDisplayReady: row.is_display_ready,
    fileName: row.file_name,
    mimeType: row.mime_type,
    sizeBytes: row.size_bytes,
    thumbUrl: getRenditionUrl(row.id, 'thumbnail'),
    displayUrl: getRenditionUrl(row.id, 'display'),
    originalUrl: getRenditionUrl(row.id, 'original'),
  };
}
