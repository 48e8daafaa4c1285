import {
  CachesDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { launchSystemPicker } from './launchSystemPicker';

const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

// The library writes two copies of an image and three of a video, and returns
// only one.
async function deleteSurplusCopies() {
  const entries = await readDir(CachesDirectoryPath);
  await Promise.all(
    entries
      .filter(entry => entry.name.startsWith(PICKER_COPY_PREFIX))
      .map(entry => unlink(entry.path)),
  );
}

export const picker = {
  hasLibraryGrid: true,

  async pickMedia() {
    try {
      const files = await launchSystemPicker();
      // Android's system picker removes the GPS tags from every file.
      return { files, isLocationWithheld: files.length > 0 };
    } finally {
      await deleteSurplusCopies();
    }
  },
};
