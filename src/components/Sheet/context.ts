import { createContext, useContext, useEffect } from 'react';

type SheetControls = { isBottomSheet: boolean; setHasUnsavedChanges(value: boolean): void };

export const SheetContext = createContext<SheetControls | null>(null);

/** Makes the enclosing sheet ask before the user closes it with unsaved changes. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useContext(SheetContext)?.setHasUnsavedChanges;
  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
