export const resources = {
  conflict: 'Conflit',
  day: {
    overbooked: '{{name}}\u00a0: surréservation {{date}}',
    peak: '{{peakCount}} sur {{quantity}} en pointe',
    readyAt: 'libre à {{time}}',
    shortage:
      '{{time}}\u00a0: il en faut {{peakCount}} et vous en avez {{quantity}}. Déplacez ou réduisez une réservation.',
    taken: 'en prend {{unitCount}}',
    booked: 'Réservé',
  },
  overbooked: {
    confirm: 'Enregistrer quand même',
    consequence:
      'Si vous enregistrez, les réservations sont conservées et le planning signale le conflit.',
    first: 'Premier cas\u00a0: {{time}}.',
    moveFirst: 'Déplacez d’abord ces réservations, ou demandez à un responsable.',
    title: 'Quantité insuffisante',
  },
  quantity: 'Quantité',
  quantityHint: 'Le nombre dont vous disposez, par exemple 8 canoës.',
  title: 'Ressources partagées',
  total: '{{quantity}} en tout',
  use: {
    aboveQuantity:
      'Vous n’en avez que {{quantity}}\u00a0: aucune séance ne pourrait être réservée.',
    add: 'Utiliser une ressource',
    askManager: 'Aucune ressource à choisir. Demandez au responsable du planning d’en ajouter une.',
    bases: { person: 'Par personne', slot: 'Par séance' },
    basis: 'Utilisation',
    basisHints: {
      person: 'Chaque participant a la sienne, comme un canoë.',
      slot: 'Prise dès la première réservation, comme une arène.',
    },
    createFirst: 'Ajoutez d’abord la salle, l’arène ou la flotte dont cette activité a besoin.',
    empty:
      'Une arène ou des bateaux en commun\u00a0? Ajoutez-les pour ne jamais les vendre deux fois.',
    quantity: { person: 'Nombre par personne', slot: 'Nombre par séance' },
    remove: 'Retirer',
    removeConfirm: 'Ne plus l’utiliser',
    removeMessage:
      'Cette ressource ne limitera plus les réservations de l’activité et ne leur sera plus réservée.',
    removeTitle: 'Retirer «\u00a0{{name}}\u00a0»\u00a0?',
    reset: 'Temps de remise en état',
    resetHint: 'Durée d’indisponibilité après une séance réservée.',
    summary: {
      person: '{{quantity}} par personne',
      reset: '{{resetMin}}\u00a0min de pause',
      slot: '{{quantity}} par séance',
    },
  },
};
