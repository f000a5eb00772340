export const files = {
  chooseImage: 'Choisir une image',
  imageHint: 'JPEG, PNG ou WebP, 10 Mo au plus.',
  removeImage: 'Retirer l’image',
  replaceImage: 'Remplacer',
  shareFailed: 'Cet appareil n’a pas pu enregistrer ou partager le fichier.',
  unreadable: 'Impossible d’ouvrir ce fichier. Essayez-en un autre.',
};
