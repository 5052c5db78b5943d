rules_version = '2';

// Whatever isn't allowed here is denied, and left to the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(id) {
      return request.auth != null && request.auth.uid == id;
    }

    function account() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A token outlives a deleted account, so writes look the account up.
    function isRegistered() {
      return request.auth != null && account().termsAcceptedAt != null;
    }

    function isMember() {
      return isRegistered() && account().suspension == null;
    }

    function isModerator() {
      return isMember() && account().role == 'moderator';
    }

    // A count stops at 1,001, and no page is longer.
    function isBounded() {
      return request.query.limit <= 1001;
    }

    function written() {
      return request.resource.data;
    }

    function hasExactly(fields) {
      return written().keys().hasAll(fields) && written().keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return written().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isText(value, min, max) {
      return value is string && value.trim().size() >= min && value.size() <= max;
    }

    match /users/{userId} {
      allow get: if isUser(userId) || isModerator();
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'locale', 'muted'])
        && isText(written().displayName, 2, 50)
        && written().locale in ['en', 'ar']
        && written().muted is list
        && written().muted.size() <= 8
        && written().muted.hasOnly(['message', 'offer', 'listing_status', 'boost_expiry',
                                    'request', 'search_match', 'price_drop', 'account']);
    }

    match /profiles/{userId} {
      allow get: if true;
    }

    match /settings/{id} {
      allow get: if true;
    }

    match /boostPackages/{tier} {
      allow read: if true;
    }

    // Cards are under their category, and a seller's page reads all three at once.
    match /{parent=**}/listingCards/{listingId} {
      allow get: if true;
      allow list: if isBounded();
    }

    match /reviews/{id} {
      allow get: if true;
      allow list: if isBounded();
    }

    match /listings/{listingId} {
      allow get: if resource == null || resource.data.status in ['live', 'sold', 'expired'];
      allow read: if isUser(resource.data.ownerId) || isModerator();
    }

    match /listingRevisions/{listingId} {
      allow get: if isUser(resource.data.ownerId) || isModerator();
    }

    match /media/{id} {
      allow get: if resource.data.published || isUser(resource.data.ownerId) || isModerator();
    }

    match /requests/{id} {
      allow get: if resource == null || resource.data.status == 'live';
      allow list: if resource.data.status == 'live' && isBounded();
      allow read: if isUser(resource.data.ownerId) || isModerator();
    }

    match /saved/{id} {
      allow get, delete: if isUser(id.split('_')[0]);
      allow list: if isUser(resource.data.userId);
      allow create, update: if isUser(written().userId)
        && isRegistered()
        && hasExactly(['id', 'userId', 'listingId', 'createdAt'])
        && isId(written().listingId)
        && id == written().userId + '_' + written().listingId
        && id == written().id
        && written().createdAt == request.time;
    }

    // A user has twenty numbered places, which is what limits them to twenty.
    match /savedSearches/{id} {
      allow get, delete: if isUser(id.split('_')[0]);
      allow list: if isUser(resource.data.userId);
      allow create: if isUser(written().userId)
        && isRegistered()
        && hasExactly(['id', 'userId', 'search', 'buckets', 'maxPrice', 'alerts', 'createdAt'])
        && id.matches(request.auth.uid + '_1?[0-9]')
        && id == written().id
        && isText(written().search, 1, 6000)
        && written().buckets is list
        && written().buckets.size() <= 60
        && written().buckets.join('').size() <= 8000
        && written().maxPrice is number
        && written().alerts is bool
        && written().createdAt == request.time;
      allow update: if isUser(resource.data.userId)
        && changesOnly(['alerts'])
        && written().alerts is bool;
    }

    match /blocks/{id} {
      allow get, delete: if isUser(id.split('_')[0]);
      allow list: if isUser(resource.data.blockerId);
      allow create, update: if isUser(written().blockerId)
        && isRegistered()
        && hasExactly(['id', 'blockerId', 'blockedId'])
        && isId(written().blockedId)
        && written().blockedId != written().blockerId
        && id == written().blockerId + '_' + written().blockedId
        && id == written().id;
    }

    match /conversations/{chatId} {
      // The id ends in the buyer's, who may listen before the chat exists.
      function isBuyer() {
        return isUser(chatId.split('_')[1]);
      }

      function chat() {
        return get(/databases/$(database)/documents/conversations/$(chatId)).data;
      }

      function hasBlocked(blocker, blocked) {
        return exists(/databases/$(database)/documents/blocks/$(blocker + '_' + blocked));
      }

      function changesOnlyOwn(field) {
        return written()[field].diff(resource.data[field]).affectedKeys().hasOnly([request.auth.uid]);
      }

      allow get: if isBuyer();
      allow read: if request.auth.uid in resource.data.parties;
      allow list: if request.auth.uid in resource.data.unreadBy;

      // A read mark names the last message, so it can't wipe out a newer one's count.
      allow update: if request.auth.uid in resource.data.parties
        && changesOnly(['unread', 'unreadBy', 'readAt'])
        && changesOnlyOwn('unread')
        && changesOnlyOwn('readAt')
        && written().unread[request.auth.uid] == 0
        && written().readAt[request.auth.uid] == resource.data.lastMessageAt
        && written().unreadBy == resource.data.unreadBy.removeAll([request.auth.uid]);

      match /messages/{id} {
        allow read: if isBuyer() || isUser(chat().sellerId);
        allow create: if isUser(written().senderId)
          && request.auth.uid in chat().parties
          && isMember()
          && !hasBlocked(chat().buyerId, chat().sellerId)
          && !hasBlocked(chat().sellerId, chat().buyerId)
          && hasExactly(['id', 'conversationId', 'senderId', 'kind', 'text', 'sentAt'])
          && isId(id)
          && id == written().id
          && written().conversationId == chatId
          && written().kind == 'text'
          && isText(written().text, 1, 2000)
          && written().sentAt == request.time;
      }
    }

    match /offers/{id} {
      allow read: if request.auth.uid in resource.data.parties;
    }

    match /walletTxns/{id} {
      allow get: if isUser(id.split('_')[0]);
      allow read: if isUser(resource.data.userId) || isModerator();
    }

    match /reports/{id} {
      allow get: if isUser(id.split('_')[0]);
      allow read: if isUser(resource.data.reporterId) || isModerator();
      allow create: if isUser(written().reporterId)
        && isMember()
        && hasExactly(['id', 'reporterId', 'targetType', 'targetId', 'reason', 'note', 'status', 'createdAt'])
        && written().targetType in ['listing', 'user', 'request']
        && isId(written().targetId)
        && id == written().reporterId + '_' + written().targetId
        && id == written().id
        && written().reason in ['scam', 'wrong-details', 'gone', 'duplicate', 'offensive',
                                'prohibited', 'spam', 'impersonation', 'other']
        && isText(written().note, 0, 500)
        && written().status == 'open'
        && written().createdAt == request.time;
    }

    match /notifications/{id} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId) && changesOnly(['read']) && written().read == true;
    }

    match /identityChecks/{id} {
      allow read: if isModerator();
    }

    match /moderationLog/{id} {
      allow read: if isModerator();
    }
  }
}
