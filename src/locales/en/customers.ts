export const customers = {
  add: 'Add customer',
  backToSearch: 'Back to search',
  billingAddress: 'Billing address',
  billingAddressHint: 'Printed on quotes and invoices.',
  choose: 'Choose a customer',
  company: 'Company or organization',
  duplicate: {
    email: 'Another customer has this e-mail address.',
    open: 'Open',
    phone: 'Another customer has this phone number.',
    use: 'Select',
  },
  siren: 'SIREN',
  sirenInvalid: 'A SIREN has 9 digits.',
  vatNumber: 'VAT number',
  vatNumberHint: 'With its country code, such as FR.',
};
