export async function getSiteName(db) {
  const { rows } = await db.query('SELECT site_name FROM settings');
  return rows[0].site_name;
}

export async function setSiteName(db, siteName) {
  await db.query('UPDATE settings SET site_name = $1', [siteName]);
}

export async function getLibraryId(db) {
  const { rows } = await db.query('SELECT library_id FROM settings');
  return rows[0].library_id;
}
