import { createContext, type ReactNode, useContext, useEffect } from 'react';

type SheetControls = { isBottomSheet: boolean; setHasUnsavedChanges(value: boolean): void };

export const SheetContext = createContext<SheetControls | null>(null);

type SheetBodyControls = { setFooter(footer: ReactNode): void; resetScroll(): void };

export const SheetBodyContext = createContext<SheetBodyControls | null>(null);

/** Scrolls the enclosing sheet to its top when `step` changes. A new sheet title does so too. */
export function useSheetStep(step: string | number | boolean | null | undefined): void {
  const resetScroll = useContext(SheetBodyContext)?.resetScroll;
  useEffect(() => {
    resetScroll?.();
  }, [resetScroll, step]);
}

/** Makes the enclosing sheet ask before the user closes it with unsaved changes. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useContext(SheetContext)?.setHasUnsavedChanges;
  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
