// The functions that MediaProcess.runTask can call, by name.
export { renderDisplayImage } from '../image/renderImage.js';
export { createThumbHash } from '../image/thumbHash.js';
export { readTags } from '../metadata/readTags.js';
export { renderMedia } from '../renderMedia.js';
export { encodeVideo } from '../video/encodeVideo.js';
