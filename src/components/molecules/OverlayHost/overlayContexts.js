import { createContext } from 'react';

/** `{ confirm, showToast, registerHost }`, which never change. */
export const OverlayActionsContext = createContext(null);

/** `{ confirmation, toast, topHostId }`. */
export const OverlayStateContext = createContext(null);
