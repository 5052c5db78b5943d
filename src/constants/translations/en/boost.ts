export const boost = {
  title: 'Boost',
  packages: 'Packages',
  tiers: {
    free: 'Free',
    featured: 'Featured',
    vip: 'VIP',
  },
  benefits: {
    free: 'Ahead of ordinary listings in Featured order. Once per listing.',
    featured: 'A large card, higher in results and in the featured section.',
    vip: 'First in results, in the featured section and the Home carousel.',
  },
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  payWith: 'Pay with',
  balance: 'Your balance is {{amount}}.',
  refundNotice:
    'If the boost can’t be applied once you’ve paid, the amount goes to your wallet.',
  replaces:
    'This replaces your current boost. You lose what’s left of it: {{days}}.',
  topUpBy: 'Top up {{amount}}',
  pay: 'Pay {{amount}}',
  startFree: 'Start free boost',
  activeTitle: 'Your listing is boosted',
  activeBody: 'The boost runs until {{date}}.',
  refundedTitle: 'Added to your wallet',
  refundedBody:
    'The listing changed while you were paying, so the boost wasn’t applied.',
  notLiveTitle: 'This can’t be boosted',
  notLiveBody: 'You can boost your own listings while they’re live.',
};
