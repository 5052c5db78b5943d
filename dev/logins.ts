/** The demo's test accounts. Their codes appear in the preview's panel and the terminal. */
export const LOGINS = {
  buyer: {
    id: 'buyer',
    displayName: 'Demo Buyer',
    phone: '+971500000001',
    email: 'buyer@baraha.example',
  },
  seller: {
    id: 'seller',
    displayName: 'Demo Seller',
    phone: '+971500000002',
    email: 'seller@baraha.example',
  },
  moderator: {
    id: 'moderator',
    displayName: 'Demo Moderator',
    phone: '+971500000003',
    email: 'moderator@baraha.example',
  },
};
