export * from './CustomerPicker';
export * from './CustomerPickerSheet';
export * from './guessContactField';
