export const identity = {
  title: 'Verify identity',
  intro:
    'Verified sellers get a badge that buyers trust. Take three clear photos in good light.',
  parts: {
    front: 'Emirates ID, front',
    back: 'Emirates ID, back',
    selfie: 'Selfie',
  },
  retake: 'Added. Tap to retake',
  consent: 'I agree to this identity check',
  consentBody:
    'Only moderators see the photos. They’re deleted {{days}} days after the decision.',
  status: {
    none: 'Not verified',
    pending: 'In review',
    verified: 'Verified',
    rejected: 'Not approved. You can try again',
  },
  bodies: {
    pending: 'We’ll tell you once a moderator has checked your photos.',
    verified: 'Your badge shows on your profile, listings and chats.',
  },
};
