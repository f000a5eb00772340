export const shell = {
  account: 'Votre compte',
  crashMessage: 'Tout ce qui a été enregistré est conservé. Redémarrez pour continuer.',
  crashTitle: 'Une erreur est survenue',
  groups: {
    frontDesk: 'Accueil',
    manage: 'Gestion',
  },
  language: 'Langue',
  languages: {
    en: 'English',
    fr: 'Français',
  },
  openMenu: 'Ouvrir le menu',
  restart: 'Redémarrer',
  roles: {
    owner: 'Propriétaire',
    manager: 'Responsable',
    cashier: 'Caisse',
    staff: 'Équipe',
  },
  sections: {
    Settings: 'Réglages',
    Today: 'Aujourd’hui',
    Reservations: 'Réservations',
    CheckIn: 'Contrôle d’accès',
    Till: 'Caisse',
    Inventory: 'Stocks',
  },
  signOut: 'Se déconnecter',
  signOutMessage: 'Il vous faudra un nouveau code par e-mail pour vous reconnecter.',
  signOutTitle: 'Se déconnecter de cet appareil ?',
  switchLocation: 'Changer de site',
};
