import { createContext, useContext } from 'react';
import { usePresence } from '@/theme';

const IsExitingContext = createContext(false);

/**
 * Wraps `{isOpen && <Sheet />}`, and keeps the last sheet mounted while it
 * animates out. Do not wrap a sheet whose closing opens a sibling sheet: iOS
 * refuses to present the second one until the first has gone.
 */
export function SheetPresence({ children }) {
  const { value: sheet, isExiting } = usePresence(children);

  return <IsExitingContext value={isExiting}>{sheet}</IsExitingContext>;
}

export function useIsSheetExiting() {
  return useContext(IsExitingContext);
}
