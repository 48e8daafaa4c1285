import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveToDeviceLibrary, useKeepAwake } from '@/services';
import { useAppContext } from '@/store';
import { useConfirm } from '../OverlayProvider/OverlayProvider';
import { SaveProgressSheet } from './SaveProgressSheet';

const USABLE_PERMISSION_STATUSES = ['granted', 'limited'];

function isUnsupportedFormat({ error }) {
  return error.code === 'UNSUPPORTED_FORMAT';
}

/**
 * `saveOriginals(photos)` resolves with `{ succeeded, failed }`, or with null
 * when the permission is refused. `progressSheet` must be rendered.
 */
export function useSavePhotos() {
  const { t } = useTranslation('selection');
  const context = useAppContext();
  const confirm = useConfirm();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);
  const { permissions } = context.platform;

  useKeepAwake(progress !== null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function requestPermission() {
    const status = await permissions.request('savePhotos');
    if (USABLE_PERMISSION_STATUSES.includes(status)) {
      return true;
    }
    const shouldOpenSettings = await confirm({
      title: t('save.permissionTitle'),
      message: t('save.permissionMessage'),
      confirmLabel: t('save.openSettings'),
    });
    if (shouldOpenSettings) {
      await permissions.openSettings();
    }
    return false;
  }

  async function saveWithProgress(photos, isRendition) {
    abortControllerRef.current = new AbortController();
    const updateProgress = fraction =>
      setProgress({ photoCount: photos.length, fraction });
    updateProgress(0);
    const result = await saveToDeviceLibrary(context, {
      photos,
      isRendition,
      onProgress: updateProgress,
      signal: abortControllerRef.current.signal,
    });
    setProgress(null);
    return result;
  }

  async function offerRenditions(result) {
    const rejectedPhotos = result.failed
      .filter(isUnsupportedFormat)
      .map(({ photo }) => photo);
    const count = rejectedPhotos.length;
    if (count === 0 || abortControllerRef.current.signal.aborted) {
      return result;
    }
    const isAccepted = await confirm({
      title: t('save.renditionTitle', { count }),
      message: t('save.renditionMessage', { count }),
      confirmLabel: t('save.renditionConfirm', { count }),
    });
    const renditionResult = isAccepted
      ? await saveWithProgress(rejectedPhotos, true)
      : { succeeded: [], failed: [] };
    return {
      succeeded: [...result.succeeded, ...renditionResult.succeeded],
      failed: [
        ...result.failed.filter(failure => !isUnsupportedFormat(failure)),
        ...renditionResult.failed,
      ],
    };
  }

  async function saveOriginals(photos) {
    if (!(await requestPermission())) {
      return null;
    }
    return offerRenditions(await saveWithProgress(photos, false));
  }

  const progressSheet = progress && (
    <SaveProgressSheet
      {...progress}
      onCancel={() => abortControllerRef.current.abort()}
    />
  );

  return { saveOriginals, progressSheet };
}
