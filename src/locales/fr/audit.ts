export const audit = {
  activity: {
    created: 'Activité créée',
  },
  customer: {
    updated: 'Fiche client modifiée',
  },
  location: {
    created: 'Site créé',
  },
  member: {
    created: 'Membre ajouté à l’équipe',
  },
  product: {
    created: 'Produit créé',
    price_changed: 'Prix ou TVA modifiés ({{previousPriceCents}} → {{priceCents}})',
    price_changed_noAmount: 'Prix ou TVA modifiés',
  },
  reservation: {
    cancelled: 'Annulée',
    capacity_overridden: 'Capacité dépassée ({{bookedCount}} pour {{capacity}} places)',
    check_in_undone: 'Entrée annulée',
    checked_in: 'Entrée enregistrée',
    created: 'Réservation créée',
    cancellation_mailed: 'Annulation envoyée par e-mail',
    change_mailed: 'Modification envoyée par e-mail',
    hold_abandoned: 'Abandonnée par le visiteur avant le paiement',
    hold_confirmed: 'Confirmée après paiement',
    hold_expired: 'Non payée à temps : places libérées',
    mail_failed: 'L’e-mail n’a pas pu être remis',
    marked_no_show: 'Absence enregistrée',
    moved: 'Déplacée du {{previousStartsAt}} au {{startsAt}}',
    note_changed: 'Note modifiée',
    payment_taken: 'Paiement de {{amountCents}}',
    payment_taken_noAmount: 'Paiement encaissé',
    quantities_changed: 'Participants modifiés ({{previousCount}} → {{count}})',
    tickets_sent: 'Billets envoyés par e-mail',
  },
  slot: {
    capacity_changed: 'Capacité passée de {{previousCapacity}} à {{capacity}}',
    closed: 'Séance fermée',
    created: 'Séance ajoutée',
    opened: 'Séance rouverte',
  },
  ticket_type: {
    created: 'Tarif créé',
  },
};
