export const files = {
  chooseImage: 'Choose an image',
  removeImage: 'Remove the image',
  replaceImage: 'Replace',
  unreadable: 'This file could not be opened. Try another one.',
};
