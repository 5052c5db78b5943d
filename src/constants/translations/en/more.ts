export const more = {
  settings: 'Settings',
  staff: 'Staff',
  trading: 'Buying and selling',
  you: 'You',
  about: 'Help',
  support: 'Contact support',
};
