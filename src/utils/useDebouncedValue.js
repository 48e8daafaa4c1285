import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** Returns `value` once it has stopped changing, for a search as one types. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, debouncedValue]);

  return debouncedValue;
}
