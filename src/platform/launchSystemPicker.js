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
const COPY_EXTENSION = '.original';

// The picker writes to a directory that the system may purge.
async function moveToPickedMediaDirectory(asset) {
  const sourcePath = convertUriToPath(asset.uri);
  const path = `${PICKED_MEDIA_DIRECTORY}/${createUniqueName()}-${getBaseName(sourcePath)}${COPY_EXTENSION}`;
  await moveFile(sourcePath, path);
  return {
    uri: convertPathToUri(path),
    fileName: asset.fileName,
    sizeBytes: asset.fileSize,
    kind: getMediaKind(asset.type),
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
