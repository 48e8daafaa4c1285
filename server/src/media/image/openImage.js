import sharp from 'sharp';

// Each file is decoded once, so the operation cache would only hold memory.
sharp.cache(false);
// Images are decoded side by side; more threads for each only add CPU time.
sharp.concurrency(1);

/** Opens an image. The caller checks the pixel count before it decodes. */
export function openImage(input, options) {
  // Cameras write JPEGs that cause harmless decoder warnings.
  return sharp(input, { failOn: 'error', limitInputPixels: false, ...options });
}
