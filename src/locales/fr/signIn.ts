export const signIn = {
  changeEmail: 'Autre e-mail',
  checkEmail: 'Consultez vos e-mails',
  chooseLocation: 'Où êtes-vous aujourd’hui ?',
  chooseOrganization: 'Choisissez une organisation',
  code: 'Code à six chiffres',
  codeResent: 'Un nouveau code a été envoyé.',
  codeSent: 'Nous avons envoyé un code à six chiffres à <email/>. Il est valable 10\u00a0minutes.',
  email: 'E-mail professionnel',
  instructions: 'Pas de mot de passe\u00a0: vous recevrez un code par e-mail.',
  noLocationMessage:
    'Demandez à un propriétaire de {{organization}} de vous donner accès à un site.',
  noLocationTitle: 'Aucun site pour l’instant',
  resend: 'Nouveau code',
  resendIn: 'Renvoi dans {{time}}',
  sendCode: 'Recevoir un code',
  tagline: 'Réservations, billets et caisse, au même endroit.',
  title: 'Se connecter',
};
