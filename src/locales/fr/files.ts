export const files = {
  chooseImage: 'Choisir une image',
  imageHint: 'JPEG, PNG ou WebP, 10 Mo au plus.',
  removeImage: 'Retirer l’image',
  replaceImage: 'Remplacer',
  unreadable: 'Impossible d’ouvrir ce fichier. Essayez-en un autre.',
};
