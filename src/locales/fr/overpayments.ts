export const overpayments = {
  emptyMessage: 'Les sommes à rendre après une annulation ou un avoir apparaîtront ici.',
  instructions: 'Ces clients ont payé plus qu’ils ne doivent.',
  open: {
    invoice: 'Ouvrir la facture',
    reservation: 'Ouvrir la réservation',
    sale: 'Ouvrir la vente',
  },
  settingsHint: 'Sommes à rendre aux clients',
  since: 'Depuis le {{date}}',
  targets: { invoice: 'Facture', reservation: 'Réservation', sale: 'Vente' },
  title: 'Trop-perçus',
  waiting_one: '{{count}} trop-perçu à rembourser',
  waiting_other: '{{count}} trop-perçus à rembourser',
};
