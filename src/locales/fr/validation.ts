export const validation = {
  amount: 'Saisissez un montant, par exemple 12,50.',
  amountUpTo: 'Saisissez un montant jusqu’à {{amount}}.',
  email: 'Saisissez une adresse e-mail, par exemple nom@example.org.',
  invalid: 'Cette valeur n’est pas acceptée. Vérifiez-la.',
  phone: 'Saisissez un numéro complet, en chiffres.',
  checkFields: 'Vérifiez les champs signalés en rouge.',
  integer: 'Saisissez un nombre entier de {{min}} à {{max, number}}.',
  percentage: 'Saisissez un pourcentage, par exemple 5,5.',
  time: 'Saisissez une heure, par exemple 09:30.',
  required: 'Ce champ est obligatoire.',
  webAddress: 'Saisissez une adresse web, par exemple https://example.org.',
  tooLong: 'Ce texte est trop long.',
};
