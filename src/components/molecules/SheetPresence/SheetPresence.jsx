import { ANIMATION_DURATION_MS } from '@homeroll/common/designTokens';
import { createContext, useContext, useEffect, useState } from 'react';

const IsExitingContext = createContext(false);

/**
 * Wraps `{isOpen && <Sheet />}`, and keeps the last sheet mounted while it
 * animates out. Do not wrap a sheet whose closing opens a sibling sheet: iOS
 * refuses to present the second one until the first has gone.
 */
export function SheetPresence({ children }) {
  const [lastChildren, setLastChildren] = useState(null);
  const isExiting = !children && lastChildren !== null;

  if (children && children !== lastChildren) {
    setLastChildren(children);
  }

  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setLastChildren(null),
      ANIMATION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isExiting]);

  return <IsExitingContext value={isExiting}>{lastChildren}</IsExitingContext>;
}

export function useIsSheetExiting() {
  return useContext(IsExitingContext);
}
