export const printing = {
  address: 'Customer’s e-mail address',
  emailed: 'On its way to {{recipient}}.',
  offline: 'Printer offline',
  offlineHint: 'Check its power, its paper and the network.',
  offlineReceiptHint: 'The payment is recorded. Retry, or e-mail the receipt.',
  print: 'Print',
  printAgain: 'Reprint',
  printTickets_one: 'Print the ticket',
  printTickets_other: 'Print {{count}} tickets',
  send: 'Send the receipt',
  test: {
    action: 'Print a test page',
    paper: 'Paper',
    sent: 'Test page sent.',
    till: 'Till',
    title: 'Test page',
  },
};
