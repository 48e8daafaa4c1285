import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePresence } from '@/theme';

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;

/** Returns `showToast`, and the props of the toast to draw, or null. */
export function useToastState() {
  const [openToast, setOpenToast] = useState(null);
  const { value: toast, isExiting } = usePresence(openToast);

  const showToast = useCallback((message, { isError = false } = {}) => {
    setOpenToast({ message, isError });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!openToast) {
      return undefined;
    }
    const durationMs = openToast.isError
      ? ERROR_TOAST_DURATION_MS
      : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setOpenToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [openToast]);

  return { showToast, toast: toast && { ...toast, isExiting } };
}
