export const booking = {
  addCustomer: 'Créer le client « {{name}} »',
  askManager: 'Choisissez une autre séance ou demandez à un responsable.',
  changeCustomer: 'Changer de client',
  changeParticipants: 'Modifier les participants',
  changeSlot: 'Changer de séance',
  confirm: 'Confirmer',
  confirmed: 'Réservation confirmée',
  email: 'E-mail (facultatif)',
  emailHint: 'Les billets sont envoyés à cette adresse.',
  groupNotice: 'Réservation de groupe, dès 10 personnes.',
  newCustomer: 'Nouveau client',
  noCustomerMatches: 'Aucun client existant ne correspond.',
  noRates: 'Cette activité n’a pas encore de tarif.',
  note: 'Note',
  noteHint: 'Visible par l’équipe uniquement.',
  override: 'Dépasser la capacité',
  overrideRule: 'Réserver quand même',
  limits: {
    capacity: {
      consequence: 'Vous pouvez dépasser la capacité. Le dépassement sera enregistré à votre nom.',
      title: 'Pas assez de places',
    },
    partySize: {
      consequence: 'Vous pouvez faire une exception. Elle sera enregistrée à votre nom.',
      title: 'Groupe trop petit',
    },
    private: {
      consequence: 'Les deux groupes peuvent la partager. Ce choix sera enregistré à votre nom.',
      title: 'Séance déjà prise',
    },
    resource: {
      consequence:
        'Vous pouvez réserver quand même. Ce choix sera enregistré à votre nom et le planning signalera un conflit.',
      title: 'Indisponible',
    },
  },
  phone: 'Téléphone (facultatif)',
  searchCustomer: 'Nom, téléphone ou e-mail',
  steps: {
    slot: 'Séance',
    participants: 'Participants',
    customer: 'Client',
    summary: 'Résumé',
  },
  title: 'Nouvelle réservation',
};
