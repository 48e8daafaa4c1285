import { MAX_UPLOAD_BYTES } from '@homeroll/common/limits';
import { makeObservable, observableRef } from 'mobx';

// Sending the same file again would give the same result.
const PERMANENT_ERROR_CODES = [
  'EMPTY_FILE',
  'ENOENT',
  'FILE_TOO_LARGE',
  'TOO_MANY_PIXELS',
  'UNREADABLE_MEDIA',
  'UNSUPPORTED_MEDIA_TYPE',
];

export function isPermanentError(errorCode) {
  return PERMANENT_ERROR_CODES.includes(errorCode);
}

/** Returns the code with which the server would refuse `sizeBytes`, or null. */
export function getSizeErrorCode(sizeBytes) {
  if (sizeBytes > MAX_UPLOAD_BYTES) {
    return 'FILE_TOO_LARGE';
  }
  return sizeBytes === 0 ? 'EMPTY_FILE' : null;
}

/** One file of the upload queue. Change it through UploadQueueStore. */
export class UploadItem {
  /** 'queued', 'uploading', 'done' or 'failed' */
  state = 'queued';
  /** The last offset that the server acknowledged. */
  sentBytes = 0;
  errorCode = null;
  /** The id of the tus upload, once the server has created it. */
  uploadId = null;
  /** `{ thumbUrl, thumbHash, isInAlbum }` once `state` is 'done'. */
  photo = null;

  /** `fields` has `id`, `albumId`, `isLocationWithheld` and the local `file`. */
  constructor(fields) {
    Object.assign(this, fields);
    makeObservable(this, {
      file: observableRef,
      state: observableRef,
      sentBytes: observableRef,
      errorCode: observableRef,
      photo: observableRef,
    });
  }

  get progress() {
    return this.sentBytes / this.file.sizeBytes;
  }

  get canRetry() {
    return this.state === 'failed' && !isPermanentError(this.errorCode);
  }

  /** Every byte is sent, and the server is storing the photo. */
  get isCompleting() {
    return this.state === 'uploading' && this.sentBytes === this.file.sizeBytes;
  }
}
