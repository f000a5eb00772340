export const scanner = {
  allow: 'Utiliser l’appareil photo',
  deniedMessage: 'Autorisez l’appareil photo dans les réglages, ou saisissez le code.',
  deniedTitle: 'Appareil photo bloqué',
  keyboardInput: 'Saisie du lecteur de codes-barres',
  openSettings: 'Ouvrir les réglages',
  permissionMessage: 'Gatehouse lit uniquement les codes et ne prend aucune photo.',
  permissionTitle: 'Scanner avec l’appareil photo',
  torchOff: 'Éteindre la lampe',
  torchOn: 'Allumer la lampe',
  unavailableMessage: 'Une autre application l’utilise peut-être. Vous pouvez saisir le code.',
  unavailableTitle: 'L’appareil photo n’a pas démarré',
};
