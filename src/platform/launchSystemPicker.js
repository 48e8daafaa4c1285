import { mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import { createError } from './createError';
import { PICKED_MEDIA_DIRECTORY } from './directories';
import {
  convertPathToUri,
  convertUriToPath,
  createUniqueName,
  getBaseName,
  getMediaKind,
} from './files';

const PICKER_OPTIONS = {
  mediaType: 'mixed',
  // Any other mode or quality re-encodes the file and drops its metadata.
  assetRepresentationMode: 'current',
  quality: 1,
  // iOS reads every selected image into memory at the same time.
  selectionLimit: 50,
};

// React Native on iOS takes a local .jpg or .png for an app asset, which it
// decodes at full size. With any other extension it decodes a thumbnail.
// A video keeps its extension, from which AVFoundation selects the format.
const COPY_SUFFIXES_BY_KIND = { image: '.original', video: '' };

// The picker writes to a directory that the system may purge.
async function moveToPickedMediaDirectory({ uri, fileName, fileSize, type }) {
  const kind = getMediaKind(type);
  const sourcePath = convertUriToPath(uri);
  const copyName = `${createUniqueName()}-${getBaseName(sourcePath)}`;
  const path = `${PICKED_MEDIA_DIRECTORY}/${copyName}${COPY_SUFFIXES_BY_KIND[kind]}`;
  // For an image that iOS cannot download from iCloud, the library returns an
  // asset without a file or a fileSize. The queue fails that one as empty.
  if (fileSize !== undefined) {
    await moveFile(sourcePath, path);
  }
  return {
    uri: convertPathToUri(path),
    fileName,
    sizeBytes: fileSize ?? 0,
    kind,
    isTemporaryCopy: true,
  };
}

/** Resolves to the selected files, or to an empty array on cancellation. */
export async function launchSystemPicker() {
  const { assets, didCancel, errorCode, errorMessage } =
    await launchImageLibrary(PICKER_OPTIONS);
  if (errorCode) {
    throw createError(`The picker failed: ${errorMessage ?? errorCode}`, {
      code: 'PICKER_FAILED',
    });
  }
  if (didCancel) {
    return [];
  }
  await mkdir(PICKED_MEDIA_DIRECTORY);
  return Promise.all(assets.map(moveToPickedMediaDirectory));
}
