export const overpayments = {
  emptyMessage: 'Money left over after a cancellation or a credit note will appear here.',
  instructions: 'These customers have paid more than they now owe.',
  open: { invoice: 'Open invoice', reservation: 'Open reservation', sale: 'Open sale' },
  settingsHint: 'Money owed back to customers',
  since: 'Since {{date}}',
  targets: { invoice: 'Invoice', reservation: 'Reservation', sale: 'Sale' },
  title: 'Overpayments',
  waiting_one: '{{count}} overpayment to refund',
  waiting_other: '{{count}} overpayments to refund',
};
