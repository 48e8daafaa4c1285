import { useContext, useEffect, useId } from 'react';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { ModalLayer } from '../ModalLayer/ModalLayer';
import { Toast } from '../Toast/Toast';
import { OverlayActionsContext, OverlayStateContext } from './overlayContexts';

/**
 * Draws the current dialog and toast if it is the host mounted last. The root
 * and each open Sheet have one, because a native modal covers the root's views.
 * With `isInsideModal` the dialog gets no modal of its own: when two nested
 * modals close together, iOS leaves the outer one on screen, blocking all input.
 */
export function OverlayHost({ isInsideModal = false }) {
  const hostId = useId();
  const { registerHost } = useContext(OverlayActionsContext);
  const { confirmation, toast, topHostId } = useContext(OverlayStateContext);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  // Screen readers speak a new native modal, but not a new view inside one.
  useAnnouncement(isInsideModal && confirmation?.title);

  function renderDialog() {
    const dialog = <ConfirmDialog {...confirmation} />;
    return isInsideModal ? (
      dialog
    ) : (
      <ModalLayer
        accessibilityLabel={confirmation.title}
        onBackPress={() => confirmation.onAnswer(false)}
      >
        {dialog}
      </ModalLayer>
    );
  }

  if (hostId !== topHostId) {
    return null;
  }
  return (
    <>
      {confirmation && renderDialog()}
      {toast && <Toast key={toast.message} {...toast} />}
    </>
  );
}
