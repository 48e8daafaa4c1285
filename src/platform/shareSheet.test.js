import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

const link = { url: 'https://photos.test/s/1', message: 'Coast 2023' };

test('shares a link without failing on cancellation', async () => {
  await shareSheet.shareLink(link);
  expect(Share.open).toHaveBeenCalledWith({ ...link, failOnCancel: false });
});

test('shares a file by its URI and type', async () => {
  await shareSheet.shareFile({ path: '/a/b c.avi', mimeType: 'video/avi' });
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///a/b%20c.avi',
      type: 'video/avi',
    }),
  );
});

test('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));
  await expect(shareSheet.shareLink(link)).rejects.toThrow('not_available');
});
