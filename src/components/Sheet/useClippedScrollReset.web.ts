import { useEffect } from 'react';

function resetClippedScroll({ target }: Event): void {
  const isSheetContainer =
    target instanceof HTMLElement &&
    getComputedStyle(target).overflowY === 'hidden' &&
    target.querySelector('[role="dialog"]') !== null;
  if (isSheetContainer) target.scrollTop = 0;
}

/**
 * When a control takes the focus while its sheet is still sliding in, a browser scrolls the
 * sheet's clipping container to reveal it, which would leave the sheet too high.
 */
export function useClippedScrollReset(): void {
  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener('scroll', (event) => resetClippedScroll(event), {
      capture: true,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);
}
