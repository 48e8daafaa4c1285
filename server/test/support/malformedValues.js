import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

const EDGE_VALUES = [
  ...[null, true, -1, 0, 0.5, 90, -180, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', '\0', '\ud800', '%', '..', '__proto__', 'constructor'],
  ...["'\\:*&", '{"a",b}', '<%= 1 %>', 'NaN', 'Infinity', '9'.repeat(19)],
  ...['0000-00-00', '2023-02-30', '2023-01-01T00:00:00+23:59'],
  // NFKD expands each of these characters to 18.
  '\ufdfa'.repeat(120),
  'a'.repeat(5000),
  Buffer.from(`${randomUUID()}_0000-01-01T00:00:00`).toString('base64url'),
];

const scalarArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 6 },
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map(date => date.toISOString()),
);

/** Any JSON value, most often one that breaks careless code. */
export const valueArbitrary = fc.oneof(
  { arbitrary: scalarArbitrary, weight: 6 },
  fc.array(scalarArbitrary, { maxLength: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Only values that Node's HTTP parser lets through. */
export const headerValueArbitrary = fc.oneof(
  fc.constantFrom(
    ...['', '*', '%', 'ÿ', '-1', '0.5', '1e3', '9'.repeat(30), '[', 'a b,a b'],
    ...['bytes=-0', 'bytes=9-1', 'bytes=0-0,2-2', 'Bearer a', 'en;q=a,-'],
    ...['__proto__', 'application/json', 'text/plain', 'multipart/form-data'],
    ...['filename', 'filename AA==', 'filename /w==', 'homeroll_admin=%'],
  ),
  fc.string(),
);
