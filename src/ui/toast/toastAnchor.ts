import { createContext, useContext, useEffect } from 'react';

/** The distance from the bottom edge that a toast keeps clear, or `top` while a sheet is open. */
export type ToastAnchor = number | 'top';

/** Registers an anchor and returns the function that removes it. */
export const ToastAnchorContext = createContext<(anchor: ToastAnchor) => () => void>(
  () => () => {},
);

export function useToastAnchor(anchor: ToastAnchor | null) {
  const registerAnchor = useContext(ToastAnchorContext);
  useEffect(() => (anchor === null ? undefined : registerAnchor(anchor)), [anchor, registerAnchor]);
}
