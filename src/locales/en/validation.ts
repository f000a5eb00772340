export const validation = {
  amount: 'Enter an amount, such as 12.50.',
  amountUpTo: 'Enter an amount up to {{amount}}.',
  email: 'Enter an e-mail address, such as name@example.org.',
  invalid: 'This value is not accepted. Please check it.',
  phone: 'Enter a full phone number, in digits.',
  checkFields: 'Check the fields marked in red.',
  integer: 'Enter a whole number from {{min}} to {{max, number}}.',
  percentage: 'Enter a percentage, such as 5.5.',
  time: 'Enter a time, such as 09:30.',
  required: 'This is required.',
  webAddress: 'Enter a web address, such as https://example.org.',
  tooLong: 'This is too long.',
};
