export const validation = {
  amount: 'Saisissez un montant, par exemple 12,50.',
  amountUpTo: 'Saisissez un montant jusqu’à {{amount}}.',
  email: 'Saisissez une adresse e-mail, par exemple nom@example.org.',
  invalid: 'Cette valeur n’est pas acceptée. Vérifiez-la.',
  phone: 'Saisissez un numéro de téléphone, en chiffres.',
  required: 'Ce champ est obligatoire.',
  tooLong: 'Ce texte est trop long.',
};
