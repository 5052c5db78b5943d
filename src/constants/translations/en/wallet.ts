export const wallet = {
  title: 'Wallet',
  balance: 'Balance',
  purpose:
    'Your balance pays for boosts. It can’t be withdrawn or transferred.',
  topUp: 'Top up',
  amount: 'Amount (AED)',
  amountHint: 'From {{min}} to {{max}}.',
  payByCard: 'Pay by card',
  toppedUp: 'Your wallet is topped up.',
  history: 'History',
  emptyTitle: 'No transactions yet',
  emptyBody: 'Top-ups and boosts appear here, each with its receipt.',
  confirming: 'Confirming payment',
  confirmingBody:
    'This can take a few minutes. You can leave this screen, and you won’t be charged twice.',
  offline: 'Payments need a connection.',
  failed:
    'The card payment didn’t go through, and nothing was charged. Try another card.',
  lost: 'Your payment hasn’t reached us. It’s safe to try it again.',
  earlier: {
    succeeded: 'Your earlier payment went through.',
    failed: 'Your earlier payment didn’t go through, and nothing was charged.',
    refunded: 'Your earlier payment went to your wallet.',
  },
  rows: {
    topup: 'Top-up',
    cardForBoost: 'Card payment for a boost',
    boost: '{{tier}} boost',
    refund: 'Refund to wallet',
  },
  status: {
    pending: 'Confirming',
    succeeded: 'Completed',
    failed: 'Failed',
  },
  methods: {
    card: 'Card',
    wallet: 'Wallet',
  },
  receipt: 'Receipt',
  lines: {
    item: 'Item',
    listing: 'Listing',
    amount: 'Amount',
    status: 'Status',
    method: 'Paid with',
    date: 'Date',
    reference: 'Reference',
  },
};
