import { statfs } from 'node:fs/promises';
import { isIP } from 'node:net';

const LOW_DISK_SPACE_BYTES = 2_000_000_000;

/** Returns the totals of all originals, and those of each member, largest first. */
export async function getStorageUsage(db) {
  // The rows of photo_counts with a name in `people` count the same photos again.
  const { rows: members } = await db.query(
    `SELECT display_name AS "displayName",
       coalesce(photo_count, 0)::bigint AS "photoCount",
       coalesce(size_bytes, 0)::bigint AS "sizeBytes"
     FROM users LEFT JOIN (
       SELECT uploader_id, sum(photo_count) AS photo_count,
         sum(size_bytes) AS size_bytes
       FROM photo_counts WHERE people = '{}' GROUP BY uploader_id
     ) AS totals ON uploader_id = users.id
     ORDER BY "sizeBytes" DESC, lower(display_name)`,
  );
  return {
    members,
    photoCount: members.reduce((sum, member) => sum + member.photoCount, 0),
    sizeBytes: members.reduce((sum, member) => sum + member.sizeBytes, 0),
  };
}

export async function getDiskSpace({ dataDirectory }) {
  const { bavail, blocks, bsize } = await statfs(dataDirectory);
  const freeBytes = bavail * bsize;
  return {
    freeBytes,
    totalBytes: blocks * bsize,
    isAlmostFull: freeBytes < LOW_DISK_SPACE_BYTES,
  };
}

/** Returns what the administrator must know about using `baseUrl` in the app, or null. */
export function getAddressHint(baseUrl) {
  const { hostname, protocol } = new URL(baseUrl);
  if (protocol === 'https:') {
    return null;
  }
  const ipAddress = hostname.replace(/^\[|\]$/g, '');
  const isLoopback = ipAddress === '::1' || ipAddress.startsWith('127.');
  return isIP(ipAddress) && !isLoopback
    ? 'Without HTTPS, the app connects only on your home network.'
    : `On a phone, replace ${hostname} with this computer’s IP address on your home network, such as 192.168.1.20.`;
}
