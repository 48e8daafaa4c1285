import { getSettings } from '../deviceSettings';
import { importFile } from '../localFiles';
import { PICKED_DIRECTORY_NAME } from './fileSystem';

function chooseFiles() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,video/*,.heic',
    multiple: true,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const picker = {
  get hasLibraryGrid() {
    return getSettings().hasLibraryGrid;
  },

  async pickMedia() {
    const chosenFiles = await chooseFiles();
    const files = await Promise.all(
      chosenFiles.map(async file => ({
        ...(await importFile(PICKED_DIRECTORY_NAME, file)),
        isTemporaryCopy: true,
      })),
    );
    return { files, isLocationWithheld: getSettings().isLocationWithheld };
  },
};
