export const network = {
  connectionRequired: 'Connection required',
  connectionRequiredMessage: 'Gatehouse cannot reach its server. Check your Wi-Fi or mobile data.',
  loadFailed: 'Could not load this',
  noAnswer: 'The server did not answer.',
  offlineMessage: 'Selling, booking and scanning are paused.',
  offlineTitle: 'No connection',
  serverError: 'Something went wrong on the server.',
};
