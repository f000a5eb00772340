export const printing = {
  offline: 'Printer offline',
  offlineHint: 'Check its power, its paper and the network.',
  test: {
    action: 'Print a test page',
    paper: 'Paper',
    sent: 'Test page sent.',
    till: 'Till',
    title: 'Test page',
  },
};
