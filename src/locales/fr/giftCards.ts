export const giftCards = {
  code: 'Code de la carte cadeau',
  emptyMessage: 'Scannez la carte ou saisissez son code pour voir son solde et son historique.',
  emptyTitle: 'Vérifier une carte cadeau',
  entries: {
    credit: 'Remboursement',
    debit: 'Utilisation',
    import: 'Solde importé',
    issue: 'Émission',
    withdrawal: 'Achat remboursé',
  },
  expiredOn: 'Expirée le {{date}}',
  history: 'Historique',
  initialValue: 'sur {{amount}}',
  scan: 'Scanner une carte',
  scanHint: 'Visez le QR code de la carte cadeau',
  settings: {
    hint: 'Leur durée de validité',
    months: 'mois',
    notice:
      'Les cartes déjà vendues gardent leur date. Un remboursement sur une carte expirée la prolonge.',
    validFor: 'Durée de validité des nouvelles cartes',
    validForHint: 'À compter du jour de la vente, sur tous vos sites.',
    validity: 'Validité',
  },
  status: { expired: 'Expirée', spent: 'Épuisée', valid: 'Valide' },
  unknownMessage:
    'Vérifiez le code. Sauf carte importée, il compte 15 caractères, sans 0, 1, I ni O.',
  unknownTitle: 'Aucune carte ne porte ce code',
  validUntil: 'Valable jusqu’au {{date}}',
};
