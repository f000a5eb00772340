/** A phone or tablet enters PINs on screen; the browser's version also reads the keyboard. */
export function useHardwareKeys(_onKey: (key: string) => void): void {}
