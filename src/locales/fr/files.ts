export const files = {
  chooseImage: 'Choisir une image',
  removeImage: 'Retirer l’image',
  replaceImage: 'Remplacer',
  unreadable: 'Impossible d’ouvrir ce fichier. Essayez-en un autre.',
};
