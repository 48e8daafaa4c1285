import { isLocalUri, readLocalFile } from './localFiles';

/** Reads a local or remote source. An HTTP error has its `status`. */
export async function fetchBlob({ uri, headers, signal }) {
  if (isLocalUri(uri)) {
    return readLocalFile(uri);
  }
  const response = await fetch(uri, { headers, signal, cache: 'no-store' });
  // Chromium keeps a request open until its body is read, an error's too.
  const blob = await response.blob();
  if (!response.ok) {
    throw Object.assign(
      new Error(`GET ${uri} returned status ${response.status}`),
      { status: response.status },
    );
  }
  return blob;
}
