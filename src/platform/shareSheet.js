import Share from 'react-native-share';

import { convertPathToUri } from './files';

async function openShareSheet(options) {
  await Share.open({ ...options, failOnCancel: false });
}

export const shareSheet = {
  shareLink: ({ url, message }) => openShareSheet({ url, message }),

  shareFile: ({ path, mimeType }) =>
    openShareSheet({ url: convertPathToUri(path), type: mimeType }),
};
