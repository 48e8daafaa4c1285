import { API_PATH } from '../http';
import { sendTusRequest } from './tusRequest';

// Hashing and decoding a 500 MB video takes minutes on small hardware.
// Completion is idempotent, so a request that times out is repeated.
const COMPLETION_TIMEOUT_MS = 10 * 60_000;

function encodeBase64(text) {
  return btoa(String.fromCharCode(...new TextEncoder().encode(text)));
}

/** The requests of one upload. Aborting `signal` cancels the current one. */
export function createTusClient(api, signal = new AbortController().signal) {
  function sendRequest(method, path, { headers, ...options }) {
    return api.withAuthorization(authorizationHeaders =>
      sendTusRequest({
        ...options,
        method,
        url: api.getUrl(API_PATH + path),
        headers: { ...headers, ...authorizationHeaders },
        signal,
      }),
    );
  }

  return {
    /** Resolves with the id of the new upload. */
    async createUpload({ fileName, sizeBytes }) {
      const location = await sendRequest('POST', '/uploads', {
        headers: {
          'Upload-Length': String(sizeBytes),
          'Upload-Metadata': `filename ${encodeBase64(fileName)}`,
        },
        resultHeader: 'Location',
      });
      return location.split('/').at(-1);
    },

    async getOffset(uploadId) {
      const offset = await sendRequest('HEAD', `/uploads/${uploadId}`, {
        resultHeader: 'Upload-Offset',
      });
      return Number(offset);
    },

    /** Resolves with the offset after `chunk`. */
    async appendChunk(uploadId, offset, chunk) {
      const nextOffset = await sendRequest('PATCH', `/uploads/${uploadId}`, {
        headers: {
          'Content-Type': 'application/offset+octet-stream',
          'Upload-Offset': String(offset),
        },
        body: chunk,
        resultHeader: 'Upload-Offset',
      });
      return Number(nextOffset);
    },

    async deleteUpload(uploadId) {
      await sendRequest('DELETE', `/uploads/${uploadId}`, {
        resultHeader: 'Tus-Resumable',
      });
    },

    /** Resolves with the stored photo. */
    completeUpload(uploadId, albumId) {
      return api.request('POST', `/uploads/${uploadId}/complete`, {
        json: { albumId },
        signal,
        timeout: COMPLETION_TIMEOUT_MS,
      });
    },
  };
}
