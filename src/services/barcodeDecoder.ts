/** iOS and Android decode barcodes in the operating system, which needs no preparation. */
export function prepareBarcodeDecoder(): void {}
