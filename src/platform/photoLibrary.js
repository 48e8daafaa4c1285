import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';

import { createError } from './createError';
import { convertPathToUri, getMediaKind } from './files';

// Checked before saveAsset, because on Android it does not catch MediaStore's
// exception for an unknown type, which terminates the app.
const SUPPORTED_EXTENSION_PATTERN =
  /\.(3gp|avif|dng|gif|heic|heif|jpe?g|m4v|mov|mp4|png|tiff?|webp)$/i;
const AVIF_EXTENSION_PATTERN = /\.avif$/i;
const AVIF_API_LEVEL = 31;

// PHPhotosErrorInvalidResource. React Native exposes the number of an NSError
// only inside its localized message.
const INVALID_RESOURCE_PATTERN = /PHPhotosErrorDomain\D+3302/;

function isFormatSupported(path) {
  if (Platform.OS === 'android' && AVIF_EXTENSION_PATTERN.test(path)) {
    return Platform.Version >= AVIF_API_LEVEL;
  }
  return SUPPORTED_EXTENSION_PATTERN.test(path);
}

function createUnsupportedFormatError(path) {
  return createError(`The photo library does not accept ${path}`, {
    code: 'UNSUPPORTED_FORMAT',
  });
}

function convertEdgeToAsset({ node }) {
  const kind = getMediaKind(node.type);
  return {
    uri: node.image.uri,
    fileName: node.image.filename,
    sizeBytes: node.image.fileSize,
    kind,
    isTemporaryCopy: false,
    takenAt: new Date(node.timestamp * 1000).toISOString(),
    durationSec: kind === 'video' ? node.image.playableDuration : null,
  };
}

export const photoLibrary = {
  async listAssets({ cursor, limit }) {
    const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
      first: limit,
      after: cursor ?? undefined,
      assetType: 'All',
      include: ['filename', 'fileSize', 'playableDuration'],
    });
    return {
      assets: edges.map(convertEdgeToAsset),
      nextCursor: pageInfo.has_next_page ? pageInfo.end_cursor : null,
    };
  },

  async saveFile({ path, kind }) {
    if (!isFormatSupported(path)) {
      throw createUnsupportedFormatError(path);
    }
    try {
      await CameraRoll.saveAsset(convertPathToUri(path), {
        type: kind === 'video' ? 'video' : 'photo',
      });
    } catch (error) {
      throw INVALID_RESOURCE_PATTERN.test(error.message)
        ? createUnsupportedFormatError(path)
        : error;
    }
  },
};
