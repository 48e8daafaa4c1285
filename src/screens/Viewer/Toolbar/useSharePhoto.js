import { useEffect, useRef, useState } from 'react';
import { useErrorToast } from '@/components/template';
import { downloadPhoto, useApi } from '@/services';
import { usePlatform } from '@/store';

/**
 * Opens the system share sheet with the display rendition of `photo`, because
 * the original would disclose its GPS position to the receiver.
 * `progress` is null unless a download is running. Paging cancels it.
 */
export function useSharePhoto(photo) {
  const api = useApi();
  const showErrorToast = useErrorToast();
  const { fileSystem, shareSheet } = usePlatform();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), [photo.id]);

  async function downloadRendition(signal) {
    setProgress(0);
    try {
      // The receiving app reads a file after the share sheet has closed, so the
      // previous download can be deleted only now.
      await fileSystem.clearTemporaryFiles();
      return await downloadPhoto(api, photo, {
        isRendition: true,
        onProgress: fraction => {
          if (!signal.aborted) {
            setProgress(fraction);
          }
        },
        signal,
      });
    } finally {
      setProgress(null);
    }
  }

  async function sharePhoto() {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      await shareSheet.shareFile(await downloadRendition(signal));
    } catch (error) {
      if (!signal.aborted) {
        showErrorToast(error);
      }
    }
  }

  return {
    sharePhoto,
    cancelShare: () => controllerRef.current.abort(),
    progress,
  };
}
