import { launchSystemPicker } from './launchSystemPicker';

export const picker = {
  hasLibraryGrid: false,

  async pickMedia() {
    return { files: await launchSystemPicker(), isLocationWithheld: false };
  },
};
