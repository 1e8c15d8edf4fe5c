import { createContext, use, useEffect } from "react";

/** A sheet's way to learn that a dialog is over it. In a browser it then hides from screen readers. */
export const CoverContext = createContext<((covered: boolean) => void) | null>(null);

export function useCoverSheet(covering: boolean): void {
  const setCovered = use(CoverContext);
  useEffect(() => {
    if (covering) {
      setCovered?.(true);
      return () => setCovered?.(false);
    }
  }, [covering, setCovered]);
}
