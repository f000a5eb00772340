export const booking = {
  addCustomer: 'Add “{{name}}” as a new customer',
  askManager: 'Choose another session, or ask a manager.',
  changeCustomer: 'Change customer',
  changeParticipants: 'Change participants',
  changeSlot: 'Change session',
  confirm: 'Confirm booking',
  confirmed: 'Booking confirmed',
  email: 'E-mail (optional)',
  emailHint: 'The tickets are sent to this address.',
  groupNotice: 'With 10 people or more, this is a group booking.',
  newCustomer: 'New customer',
  noCustomerMatches: 'No existing customer matches.',
  noRates: 'This activity has no ticket types yet.',
  note: 'Note',
  noteHint: 'Only the team sees this.',
  override: 'Book above capacity',
  overrideRule: 'Book anyway',
  limits: {
    capacity: {
      consequence: 'You can go above its capacity; this is recorded under your name.',
      title: 'Not enough places',
    },
    partySize: {
      consequence: 'You can accept a smaller party; this is recorded under your name.',
      title: 'Party too small',
    },
    private: {
      consequence: 'The two parties can share it; this is recorded under your name.',
      title: 'Session already taken',
    },
    resource: {
      consequence:
        'You can book anyway; this is recorded under your name and shows as a conflict in the Schedule.',
      title: 'Not available',
    },
  },
  phone: 'Phone (optional)',
  searchCustomer: 'Name, phone or e-mail',
  steps: {
    slot: 'Session',
    participants: 'Participants',
    customer: 'Customer',
    summary: 'Summary',
  },
  title: 'New booking',
};
