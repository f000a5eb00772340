export const customers = {
  add: 'Ajouter un client',
  backToSearch: 'Revenir à la recherche',
  billingAddress: 'Adresse de facturation',
  billingAddressHint: 'Elle figure sur les devis et les factures.',
  choose: 'Choisir un client',
  company: 'Société ou organisme',
  duplicate: {
    email: 'Un autre client a cette adresse e-mail.',
    open: 'Ouvrir',
    phone: 'Un autre client a ce numéro de téléphone.',
    use: 'Choisir',
  },
  siren: 'SIREN',
  sirenInvalid: 'Un SIREN comporte 9 chiffres.',
  vatNumber: 'Numéro de TVA',
  vatNumberHint: 'Avec le code du pays, par exemple FR.',
};
