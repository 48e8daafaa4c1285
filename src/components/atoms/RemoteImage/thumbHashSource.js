/* global atob -- Hermes provides it. */
import { thumbHashToDataURL } from 'thumbhash';

/** Returns an Image source for a base64 ThumbHash. */
export function createThumbHashSource(thumbHash) {
  const bytes = Uint8Array.from(atob(thumbHash), character =>
    character.charCodeAt(0),
  );
  return { uri: thumbHashToDataURL(bytes) };
}
