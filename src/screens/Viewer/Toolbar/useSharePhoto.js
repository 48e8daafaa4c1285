import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/template';
import { useApi } from '@/services';
import { usePlatform } from '@/store';
import { getErrorMessage } from '@/utils/errors';

/**
 * Downloads the original of `photo` and opens the system share sheet.
 * `progress` is null unless a download is running. Paging cancels it.
 */
export function useSharePhoto(photo) {
  const { t } = useTranslation('viewer');
  const api = useApi();
  const showToast = useToast();
  const { fileSystem, shareSheet } = usePlatform();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), [photo.id]);

  async function downloadOriginal(signal) {
    setProgress(0);
    try {
      // The receiving app reads a file after the share sheet has closed, so the
      // previous download can be deleted only now.
      await fileSystem.clearTemporaryFiles();
      return await api.downloadFile({
        path: photo.originalUrl,
        fileName: photo.fileName,
        onProgress: fraction => signal.aborted || setProgress(fraction),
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
      const path = await downloadOriginal(signal);
      await shareSheet.shareFile({ path, mimeType: photo.mimeType });
    } catch (error) {
      if (!signal.aborted) {
        showToast(getErrorMessage(t, error), { isError: true });
      }
    }
  }

  return {
    sharePhoto,
    cancelShare: () => controllerRef.current.abort(),
    progress,
  };
}
