export const shell = {
  account: 'Your account',
  crashMessage: 'Everything that was saved is safe. Restart to carry on.',
  crashTitle: 'Something went wrong',
  groups: {
    frontDesk: 'Front desk',
    manage: 'Manage',
  },
  language: 'Language',
  languages: {
    en: 'English',
    fr: 'Français',
  },
  openMenu: 'Open menu',
  restart: 'Restart',
  roles: {
    owner: 'Owner',
    manager: 'Manager',
    cashier: 'Cashier',
    staff: 'Staff',
  },
  sections: {
    Settings: 'Settings',
    Today: 'Today',
    Reservations: 'Reservations',
    CheckIn: 'Check-in',
    Till: 'Till',
    Inventory: 'Inventory',
  },
  signOut: 'Sign out',
  signOutMessage: 'You will need a new code by e-mail to sign in again.',
  signOutTitle: 'Sign out of this device?',
  switchLocation: 'Switch location',
};
