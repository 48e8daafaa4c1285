import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export function createFile(path, content = 'content') {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  return path;
}

/** A stand-in for react-native-fs on a real temporary directory. */
export function createNativeFiles() {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'homeroll-files-'));
  return {
    CachesDirectoryPath: `${rootDirectory}/caches`,
    DocumentDirectoryPath: `${rootDirectory}/documents`,
    exists: async path => existsSync(path),
    mkdir: path => mkdir(path, { recursive: true }),
    moveFile: rename,
    unlink: path => rm(path, { recursive: true }),
    readDir: async directory =>
      readdirSync(directory).map(name => {
        const path = join(directory, name);
        const stats = statSync(path);
        const isDirectory = () => stats.isDirectory();
        return { name, path, size: stats.size, isDirectory };
      }),
    read: jest.fn(async (path, length, position, encoding) => {
      const content = await readFile(path);
      return content.toString(encoding, position, position + length);
    }),
    stat: jest.fn(),
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
  };
}
