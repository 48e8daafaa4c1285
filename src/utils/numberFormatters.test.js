import { createInstance } from 'i18next';
import common from '@/translations/en/common.json';
import { formatDuration } from '@homeroll/common/formatDuration';
import { createNumberFormatters } from './numberFormatters';

const i18n = createInstance();
i18n.init({ lng: 'en', resources: { en: { translation: common } } });
const { formatFileSize, formatTransferredSize } = createNumberFormatters(
  'en',
  i18n.t,
);

test.each([
  [0, '0 KB'],
  [3_140_000, '3.1 MB'],
  [86_400_000, '86 MB'],
  [500_000_000, '500 MB'],
  [1_260_000_000, '1.3 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test('formats transferred bytes in the unit of the total', () => {
  expect(formatTransferredSize(700_000, 3_100_000)).toBe('0.7 of 3.1 MB');
});

test.each([
  [24.2, '0:24'],
  [59.6, '1:00'],
  [3725, '1:02:05'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
