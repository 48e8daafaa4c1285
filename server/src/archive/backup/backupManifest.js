import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { parseInput } from '../../http/ApiError.js';
import { flushToDisk } from '../../media/storage.js';
import { SetupError } from '../../SetupError.js';
import { writeAtomically } from '../durableOutput.js';
import { formatJson, readJsonFile } from '../files.js';

// Replacing this file is the one step that turns a run into the current backup.
const MANIFEST_FILE = 'backup.json';

// A change to the format raises this, and keeps reading every earlier version.
// The schema has its own version inside the dump, which a restore migrates.
const BACKUP_FORMAT_VERSION = 1;

const MAX_MANIFEST_BYTES = 65_536;

export const SNAPSHOTS_DIRECTORY = 'snapshots';

const versionSchema = z.object({ formatVersion: z.int().min(1) });

const manifestSchema = z.object({
  libraryId: z.guid(),
  snapshotName: z.guid(),
  createdAt: z.iso.datetime(),
  dumpSha256: z.hash('sha256'),
  checksumsSha256: z.hash('sha256'),
});

export function getSnapshotPaths(directory, snapshotName) {
  const snapshotPath = path.join(directory, SNAPSHOTS_DIRECTORY, snapshotName);
  return {
    dumpPath: path.join(snapshotPath, 'database.dump'),
    checksumsPath: path.join(snapshotPath, 'originals.sha256'),
  };
}

export async function writeBackupManifest(directory, fields) {
  const manifest = { formatVersion: BACKUP_FORMAT_VERSION, ...fields };
  await writeAtomically(path.join(directory, MANIFEST_FILE), partialPath =>
    writeFile(partialPath, formatJson(manifest)),
  );
  await flushToDisk(directory);
}

export async function readBackupManifest(directory) {
  const manifestPath = path.join(directory, MANIFEST_FILE);
  let formatVersion;
  try {
    const document = await readJsonFile(manifestPath, MAX_MANIFEST_BYTES);
    ({ formatVersion } = parseInput(versionSchema, document));
    if (formatVersion <= BACKUP_FORMAT_VERSION) {
      return parseInput(manifestSchema, document);
    }
  } catch (error) {
    throw new SetupError(
      `${directory} holds no complete backup: ${MANIFEST_FILE} cannot be read (${error.message}). Pass the directory that the backup command wrote.`,
    );
  }
  throw new SetupError(
    `The backup has format version ${formatVersion}, but this server supports up to ${BACKUP_FORMAT_VERSION}. Update Homeroll.`,
  );
}
