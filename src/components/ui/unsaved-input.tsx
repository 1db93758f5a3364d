import { createContext, use, useEffect } from 'react';

/** How a sheet learns that it holds input, and when that is gone. */
export const ReportUnsavedInput = createContext<((held: boolean) => void) | null>(null);

/** While this is rendered in a sheet, the sheet asks before it closes. */
export function UnsavedInput() {
  const report = use(ReportUnsavedInput);
  useEffect(() => {
    report?.(true);
    return () => report?.(false);
  }, [report]);
  return null;
}
