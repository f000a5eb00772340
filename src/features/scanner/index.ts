export * from './CameraScanner';
export * from './KeyboardScanner';
