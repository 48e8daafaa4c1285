import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

// The default, 11, is much slower; 9 and below compress little better than gzip.
const BROTLI_QUALITY = 10;

export function compressText(text) {
  return promisify(brotliCompress)(text, {
    params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
  });
}
