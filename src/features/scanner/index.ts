export * from './CameraScanner';
export * from './KeyboardScanner';
export * from './CodeScannerSheet';
