export const printing = {
  offline: 'Imprimante hors ligne',
  offlineHint: 'Vérifiez son alimentation, son papier et le réseau.',
  test: {
    action: 'Imprimer une page de test',
    paper: 'Papier',
    sent: 'Page de test envoyée.',
    till: 'Caisse',
    title: 'Page de test',
  },
};
