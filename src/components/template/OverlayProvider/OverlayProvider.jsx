import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import {
  OverlayActionsContext,
  OverlayStateContext,
} from '@/components/molecules/OverlayHost/overlayContexts';
import { OverlayHost } from '@/components/molecules/OverlayHost/OverlayHost';
import { getErrorMessage } from '@/utils/errors';

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;

export function OverlayProvider({ children }) {
  const [confirmation, setConfirmation] = useState(null);
  const [toast, setToast] = useState(null);
  const [hostIds, setHostIds] = useState([]);
  const resolveConfirmationRef = useRef(null);

  const actions = useMemo(() => {
    function confirm(options) {
      Keyboard.dismiss();
      // A dialog that is still open is replaced, which counts as declining it.
      resolveConfirmationRef.current?.(false);

      return new Promise(resolve => {
        resolveConfirmationRef.current = resolve;
        setConfirmation({
          ...options,
          onAnswer: isConfirmed => {
            setConfirmation(null);
            resolve(isConfirmed);
          },
        });
      });
    }

    function showToast(message, { isError = false } = {}) {
      setToast({ message, isError });
      AccessibilityInfo.announceForAccessibility(message);
    }

    function registerHost(hostId) {
      setHostIds(ids => [...ids, hostId]);
      return () => setHostIds(ids => ids.filter(id => id !== hostId));
    }

    return { confirm, showToast, registerHost };
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.isError
      ? ERROR_TOAST_DURATION_MS
      : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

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
