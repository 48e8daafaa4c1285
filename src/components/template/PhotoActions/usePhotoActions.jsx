import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetPresence } from '@/components/molecules/SheetPresence/SheetPresence';
import {
  useAddPhotosToAlbumMutation,
  useDeletePhotosMutation,
  useRemovePhotosFromAlbumMutation,
  useUpdatePeopleMutation,
} from '@/services';
import { useStores } from '@/store';
import { getErrorMessage } from '@/utils/errors';
import { getPhotoPermissions } from '@/utils/photoPermissions';
import {
  useConfirm,
  useErrorToast,
  useToast,
} from '../OverlayProvider/OverlayProvider';
import { AlbumChooser } from './AlbumChooser';
import {
  buildDeleteConfirmation,
  buildRemoveConfirmation,
} from './confirmations';
import { FailureSheet } from './FailureSheet';
import { filterChangedPhotos, getPeopleChanges } from './peopleDraft';
import { PeopleEditor } from './PeopleEditor';
import { useSavePhotos } from './useSavePhotos';

/**
 * The actions on one photo or many. Each takes `photos`, asks what it needs and
 * reports its result; `onComplete({ actionName, succeeded, failed })` follows.
 * `album` is the album being browsed, if any. Render `overlay` once.
 */
export function usePhotoActions({ album, onComplete }) {
  const { t } = useTranslation('selection');
  const { userId } = useStores().session;
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { saveOriginals, progressSheet } = useSavePhotos();
  const addMutation = useAddPhotosToAlbumMutation();
  const deleteMutation = useDeletePhotosMutation();
  const removeMutation = useRemovePhotosFromAlbumMutation();
  const peopleMutation = useUpdatePeopleMutation();
  const [pendingActionName, setPendingActionName] = useState(null);
  const [peopleEditorPhotos, setPeopleEditorPhotos] = useState(null);
  const [albumChooserPhotos, setAlbumChooserPhotos] = useState(null);
  const [failureReport, setFailureReport] = useState(null);

  async function runAction(actionName, task) {
    setPendingActionName(actionName);
    try {
      const result = await task();
      if (result && result.succeeded.length + result.failed.length > 0) {
        reportResult({ actionName, ...result });
      }
    } catch (error) {
      showErrorToast(error);
    }
    setPendingActionName(null);
  }

  function reportResult(report) {
    const { actionName, succeeded, failed } = report;
    if (failed.length === 0) {
      showToast(t(`succeeded.${actionName}`, { count: succeeded.length }));
    } else if (failed.length === 1 && succeeded.length === 0) {
      const summary = t(`failed.${actionName}`, { count: 1 });
      const cause = getErrorMessage(t, failed[0].error);
      showToast(`${summary}. ${cause}`, { isError: true });
    } else {
      setFailureReport(report);
    }
    onComplete?.(report);
  }

  async function deletePhotos(photos) {
    if (await confirm(buildDeleteConfirmation(t, photos, album))) {
      await runAction('deletePhotos', () =>
        deleteMutation.mutateAsync({ photos }),
      );
    }
  }

  async function removeFromAlbum(photos) {
    if (await confirm(buildRemoveConfirmation(t, photos, album))) {
      await runAction('removeFromAlbum', () =>
        removeMutation.mutateAsync({ albumId: album.id, photos }),
      );
    }
  }

  function addToChosenAlbum({ id: albumId }) {
    setAlbumChooserPhotos(null);
    runAction('addToAlbum', () =>
      addMutation.mutateAsync({ albumId, photos: albumChooserPhotos }),
    );
  }

  function savePeople(draft) {
    runAction('editPeople', async () => {
      const result = await peopleMutation.mutateAsync({
        photos: filterChangedPhotos(peopleEditorPhotos, draft),
        getChanges: photo => getPeopleChanges(photo, draft),
      });
      // After a failure the editor stays open, so its draft can be saved again.
      if (result.failed.length === 0) {
        setPeopleEditorPhotos(null);
      }
      return result;
    });
  }

  const failureSheet = (
    <SheetPresence>
      {failureReport && (
        <FailureSheet
          {...failureReport}
          onClose={() => setFailureReport(null)}
        />
      )}
    </SheetPresence>
  );

  // The first two sheets have no SheetPresence: failureSheet can follow at once.
  const overlay = (
    <>
      {progressSheet}
      {albumChooserPhotos && (
        <AlbumChooser
          photos={albumChooserPhotos}
          onChoose={addToChosenAlbum}
          onClose={() => setAlbumChooserPhotos(null)}
        />
      )}
      <SheetPresence>
        {peopleEditorPhotos && (
          <PeopleEditor
            photos={peopleEditorPhotos}
            isSaving={pendingActionName === 'editPeople'}
            onSave={savePeople}
            onClose={() => setPeopleEditorPhotos(null)}
          >
            {/* iOS presents a second modal only from inside the first. */}
            {failureSheet}
          </PeopleEditor>
        )}
      </SheetPresence>
      {!peopleEditorPhotos && failureSheet}
    </>
  );

  return {
    getPermissions: photos => getPhotoPermissions({ photos, album, userId }),
    savePhotos: photos => runAction('savePhotos', () => saveOriginals(photos)),
    editPeople: setPeopleEditorPhotos,
    addToAlbum: setAlbumChooserPhotos,
    removeFromAlbum,
    deletePhotos,
    pendingActionName,
    overlay,
  };
}
