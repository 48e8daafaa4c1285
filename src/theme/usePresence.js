import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
import { useEffect, useState } from 'react';

/**
 * Returns `value`, and keeps returning it with `isExiting` for the duration of
 * an exit animation after it has become falsy.
 */
export function usePresence(value) {
  const [lastValue, setLastValue] = useState(null);
  const isExiting = !value && lastValue !== null;

  if (value && value !== lastValue) {
    setLastValue(value);
  }

  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setLastValue(null),
      ANIMATION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isExiting]);

  return { value: lastValue, isExiting };
}
