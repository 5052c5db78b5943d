/** The token says what the stand-in processor does with the charge. */
export const TEST_CARDS = {
  succeed: 'Succeeds',
  decline: 'Is declined',
  'time-out': 'Times out',
  'lose-reply': 'Charges, and loses the reply',
};
