// The visibility rules. Each function returns an SQL condition on the table
// `albums` or `photos`; `userIdSql` is a placeholder such as '$1', or a
// column.

export function buildAlbumVisibilitySql(userIdSql) {
  return `(albums.audience = 'everyone' OR albums.owner_id = ${userIdSql}
    OR ${userIdSql} = ANY (albums.member_ids))`;
}

/**
 * A photo is visible to its uploader and to the audience of each of its albums.
 * Triggers copy those audiences to the photo in the transaction that changes
 * them: see refresh_photo_audiences in the migrations.
 */
export function buildPhotoVisibilitySql(userIdSql) {
  return `(photos.is_visible_to_everyone OR photos.uploader_id = ${userIdSql}
    OR ${userIdSql} = ANY (photos.viewer_ids))`;
}

/** The user's own photos that are in no album that the user can see. */
export function buildNoVisibleAlbumSql(userIdSql) {
  return `(photos.uploader_id = ${userIdSql}
    AND NOT photos.is_visible_to_everyone
    AND photos.uploader_id <> ALL (photos.viewer_ids))`;
}
