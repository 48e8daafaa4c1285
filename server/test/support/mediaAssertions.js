import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const QUADRANTS = ['top-left', 'top-right', 'bottom-left', 'bottom-right'];

/** Returns the sRGB colour at the centre of each quadrant, in reading order. */
export async function readQuadrantColors(content) {
  const pixels = await sharp(content)
    .resize(6, 6, { fit: 'fill' })
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer();
  return [7, 10, 25, 28].map(index => [
    ...pixels.subarray(index * 3, index * 3 + 3),
  ]);
}

/** Names the quadrant to which the test image's red quadrant has moved. */
export async function findRedQuadrant(content) {
  const colors = await readQuadrantColors(content);
  return QUADRANTS[colors.findIndex(([red, , blue]) => red > blue + 100)];
}

export function assertColorNear(actual, expected, tolerance) {
  assert.ok(
    actual.every(
      (value, index) => Math.abs(value - expected[index]) <= tolerance,
    ),
    `Colour ${actual} differs from ${expected} by more than ${tolerance}`,
  );
}

/** Returns the absolute paths of the files below `directory` of DATA_DIR. */
export async function listStoredFiles({ config }, directory) {
  const entries = await readdir(path.join(config.dataDirectory, directory), {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}
