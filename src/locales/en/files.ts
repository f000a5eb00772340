export const files = {
  chooseImage: 'Choose an image',
  imageHint: 'JPEG, PNG or WebP, up to 10 MB.',
  removeImage: 'Remove the image',
  replaceImage: 'Replace',
  shareFailed: 'This device could not save or share the file.',
  unreadable: 'This file could not be opened. Try another one.',
};
