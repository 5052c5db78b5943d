export const listing = {
  save: 'Save',
  unsave: 'Remove from saved',
  per: {
    yearly: '/ year',
    monthly: '/ month',
    weekly: '/ week',
    daily: '/ day',
  },
  photos: 'Photos',
  photo: 'Photo {{number}}',
  video: 'Video',
  playVideo: 'Play video tour',
  specifications: 'Specifications',
  location: 'Location',
  map: 'Map of the location',
  seller: 'Seller',
  contact: {
    call: 'Call',
    whatsapp: 'WhatsApp',
    chat: 'Chat',
  },
  whatsappGreeting: 'Hello, I’m interested in “{{title}}” on Baraha: {{link}}',
  cannotDial: 'No app on this device can open the seller’s number.',
  transfer: {
    plate:
      'A plate changes hands at its emirate’s traffic authority. Pay only when it does.',
    phone:
      'A mobile number is transferred only by its operator, and with their approval. Pay only when it is.',
  },
  unavailable: 'No longer available',
  status: {
    pending: 'In review',
    live: 'Live',
    rejected: 'Rejected',
    sold: 'Sold',
    expired: 'Expired',
    removed: 'Removed by a moderator',
  },
};
