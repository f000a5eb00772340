export const printing = {
  address: 'Adresse e-mail du client',
  emailed: 'Envoi en cours à {{recipient}}.',
  offline: 'Imprimante hors ligne',
  offlineHint: 'Vérifiez son alimentation, son papier et le réseau.',
  offlineReceiptHint: 'Le paiement est enregistré. Réessayez, ou envoyez le reçu par e-mail.',
  print: 'Imprimer',
  printAgain: 'Duplicata',
  printTickets_one: 'Imprimer le billet',
  printTickets_other: 'Imprimer les {{count}} billets',
  send: 'Envoyer le reçu',
  test: {
    action: 'Imprimer une page de test',
    paper: 'Papier',
    sent: 'Page de test envoyée.',
    till: 'Caisse',
    title: 'Page de test',
  },
};
