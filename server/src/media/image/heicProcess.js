// Entry point of the child process that decodeHeic starts.
import decode from 'heic-decode';
import { readFile } from 'node:fs/promises';
import { encodeDisplayImage } from './encoders.js';
import { openImage } from './openImage.js';

const [filePath] = process.argv.slice(2);

// libheif applies the container's rotation, which the EXIF orientation repeats.
const { data, width, height } = await decode({
  buffer: await readFile(filePath),
});
const image = openImage(data, { raw: { width, height, channels: 4 } });
process.send(await encodeDisplayImage(image, { width, height }));
