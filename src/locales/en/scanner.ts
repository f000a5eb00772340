export const scanner = {
  allow: 'Use the camera',
  deniedMessage: 'Allow the camera in the settings, or type the code.',
  deniedTitle: 'The camera is blocked',
  keyboardInput: 'Barcode scanner input',
  openSettings: 'Open Settings',
  permissionMessage: 'Gatehouse only reads codes. It takes no pictures.',
  permissionTitle: 'Scan with the camera',
  torchOff: 'Turn the torch off',
  torchOn: 'Turn the torch on',
  unavailableMessage: 'Another app may be using it. You can type the code instead.',
  unavailableTitle: 'The camera did not start',
};
