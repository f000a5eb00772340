export const network = {
  connectionRequired: 'Connexion requise',
  connectionRequiredMessage:
    'Gatehouse ne parvient pas à joindre son serveur. Vérifiez le Wi-Fi ou les données mobiles.',
  loadFailed: 'Chargement impossible',
  noAnswer: 'Le serveur n’a pas répondu.',
  offlineMessage: 'Ventes, réservations et contrôles sont en pause.',
  offlineTitle: 'Pas de connexion',
  serverError: 'Une erreur est survenue sur le serveur.',
};
