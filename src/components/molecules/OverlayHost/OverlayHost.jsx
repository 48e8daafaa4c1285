import { useContext, useEffect, useId } from 'react';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { Toast } from '../Toast/Toast';
import { OverlayActionsContext, OverlayStateContext } from './overlayContexts';

/**
 * Draws the current dialog and toast if it is the host mounted last. The root
 * and each open Sheet have one, because a native modal covers the root's views
 * and iOS presents a second modal only from inside the first.
 */
export function OverlayHost() {
  const hostId = useId();
  const { registerHost } = useContext(OverlayActionsContext);
  const { confirmation, toast, topHostId } = useContext(OverlayStateContext);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (hostId !== topHostId) {
    return null;
  }
  return (
    <>
      {confirmation && <ConfirmDialog {...confirmation} />}
      {toast && <Toast key={toast.message} {...toast} />}
    </>
  );
}
