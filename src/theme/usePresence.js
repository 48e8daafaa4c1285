import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Returns `value`, and keeps returning it with `isExiting` for the duration of
 * an exit animation after it has become falsy. Then it calls `onExited`.
 */
export function usePresence(value, onExited) {
  const [lastValue, setLastValue] = useState(null);
  const isExiting = !value && lastValue !== null;

  if (value && value !== lastValue) {
    setLastValue(value);
  }

  const finishExit = useEffectEvent(() => {
    setLastValue(null);
    onExited?.();
  });
  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timeoutId = setTimeout(() => finishExit(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isExiting]);

  return { value: lastValue, isExiting };
}
