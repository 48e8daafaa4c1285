import { PixelRatio } from 'react-native';
import { buildPhoto } from '../../../../test/jest/fixtures';
import { getOriginalMinScale } from './renditions';

// 960 pixels: half the width of the display rendition of a 4:3 photo.
const FITTED_WIDTH = 960 / PixelRatio.get();

test('needs the original once the zoom passes the display rendition', () => {
  expect(getOriginalMinScale(buildPhoto(), FITTED_WIDTH)).toBe(2);
});

test.each([
  ['has too many pixels', { width: 8064, height: 6048 }],
  ['has too long a side', { width: 12_000, height: 2000 }],
  ['has a format that phones cannot decode', { mimeType: 'image/tiff' }],
  ['is no larger than the display rendition', { width: 1600, height: 1200 }],
])('never needs an original that %s', (_reason, fields) => {
  expect(getOriginalMinScale(buildPhoto(fields), FITTED_WIDTH)).toBe(Infinity);
});
