import { useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OverlayActionsContext,
  OverlayStateContext,
} from '@/components/molecules/OverlayHost/overlayContexts';
import { OverlayHost } from '@/components/molecules/OverlayHost/OverlayHost';
import { getErrorMessage } from '@/utils/errors';
import { useConfirmationState } from './useConfirmationState';
import { useToastState } from './useToastState';

export function OverlayProvider({ children }) {
  const { confirm, confirmation } = useConfirmationState();
  const { showToast, toast } = useToastState();
  const [hostIds, setHostIds] = useState([]);

  const actions = useMemo(() => {
    function registerHost(hostId) {
      setHostIds(ids => [...ids, hostId]);
      return () => setHostIds(ids => ids.filter(id => id !== hostId));
    }
    return { confirm, showToast, registerHost };
  }, [confirm, showToast]);

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext
        value={{ confirmation, toast, topHostId: hostIds.at(-1) }}
      >
        {/* Effects run in tree order, so this host registers before any Sheet's. */}
        <OverlayHost />
        {children}
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves to whether the user confirmed.
 */
export function useConfirm() {
  return useContext(OverlayActionsContext).confirm;
}

/** Returns `showToast(message, { isError })`. */
export function useToast() {
  return useContext(OverlayActionsContext).showToast;
}

/** Returns `showErrorToast(error)`, which shows the user's text for its code. */
export function useErrorToast() {
  const { t } = useTranslation();
  const showToast = useToast();
  return error => showToast(getErrorMessage(t, error), { isError: true });
}
