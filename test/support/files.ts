/** A 1 × 1 pixel image. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/** A picker in which the user always chooses this file. */
export function createFilePicker(name, bytes) {
  const pickFile = async () => ({ name, sizeBytes: bytes.length, content: new Blob([bytes]) });
  return { pickImage: pickFile, pickDocument: pickFile };
}

/** A picker in which the user chooses a file with each of `contents` in turn. */
export function createCsvPicker(...contents) {
  return {
    pickSpreadsheet: async () => ({ name: 'export.csv', content: new Blob([contents.shift()]) }),
  };
}
