export const errors = {
  offline: 'You’re offline. Connect and try again.',
  unreachable:
    'We can’t reach Baraha right now. Check your connection and try again.',
  busy: 'We’re busy right now. Try again in a moment.',
  unknown: 'Something went wrong. Please try again.',
  'invalid-input': 'Some details aren’t valid. Check them and try again.',
  'sign-in-required': 'Please sign in again.',
  'not-allowed': 'You don’t have access to that.',
  suspended: 'Your account is suspended, so you can’t do this for now.',
  'not-found': 'That no longer exists.',
  'no-provider': 'This feature isn’t available yet.',
  'daily-limit': 'You’ve reached today’s limit of {{max}}. Try again tomorrow.',
  'invalid-target':
    'Enter a UAE mobile number, like 050 123 4567, or an e-mail address.',
  'uae-mobile-only':
    'We text UAE mobiles only. You can use your e-mail instead.',
  'resend-too-soon':
    'A code was sent a moment ago. Use it, or wait to ask for another.',
  'too-many-codes': 'Too many codes were requested. Try again in an hour.',
  'send-failed': 'We couldn’t send the code. Try again shortly.',
  'wrong-code': 'That code isn’t right. Check it and try again.',
  'code-expired': 'That code has expired. Ask for a new one.',
  'too-many-guesses': 'Too many wrong tries. Ask for a new code.',
  'target-locked': 'Too many wrong codes today. Try again tomorrow.',
  'target-taken': 'That already belongs to another account.',
  'phone-required':
    'Calls and WhatsApp need a confirmed mobile number. Add one, or turn them off.',
  'own-login-number':
    'You sign in with this number, so its buyer would get your account. Change your number first.',
  'number-on-sale':
    'You have a listing for this number, so it can’t be your sign-in. Delete the listing first.',
  'category-closed': 'Mobile numbers can’t be listed at the moment.',
  'media-missing':
    'Some photos have to be uploaded again. Submit once they’re done.',
  'upload-failed':
    'The photos didn’t upload. Check your connection and try again.',
  'wrong-status': 'Its status has changed, so that’s no longer possible.',
  'stale-verdict': 'This item was changed or already decided.',
  'own-item': 'This is your own, so you can’t do that.',
  'listing-not-live': 'This listing is no longer available.',
  'contact-off': 'The seller has turned that contact method off.',
  blocked: 'You can’t contact this user.',
  'offer-closed': 'That offer has already been answered or replaced.',
  'insufficient-balance': 'Insufficient balance',
  'checkout-changed':
    'The price or your current boost has changed. Nothing was charged. Check and try again.',
  'free-boost-used': 'Already used for this listing.',
  'key-reused': 'That didn’t match your earlier attempt. Please try again.',
  'payment-pending':
    'A payment is still being confirmed. Try again in a few minutes.',
  'chat-required': 'You can review a seller once you’ve chatted with them.',
  'already-reviewed': 'You’ve already reviewed this seller.',
  'no-match': 'This listing doesn’t fit the request.',
  'search-limit': 'You can save {{max}} searches. Remove one to add another.',
  'storage-failed': 'We couldn’t save to your phone. It may be out of space.',
};
