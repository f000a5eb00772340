/** Native views that clip their content never scroll, so only browsers need this. */
export function useClippedScrollReset(): void {}
