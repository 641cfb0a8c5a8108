rules_version = '2';

// A client writes only documents that it owns. A collection with no `allow write` is written by
// the server alone, and a collection that is not listed is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isAdmin() {
      return isSignedIn() && request.auth.token.get('role', '') == 'admin';
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // Accounts

    function isValidProfile(user) {
      return isText(user.name, 1, 80)
        && (user.phone == null || user.phone.matches('^\\+[1-9][0-9]{6,14}$'))
        && user.language in ['en', 'ne']
        && hasExactly(user.notifications, ['bookings', 'messages', 'priceAlerts'])
        && user.notifications.values().hasOnly([true, false]);
    }

    match /users/{userId} {
      allow read: if isUser(userId) || isAdmin();
      allow update: if isUser(userId)
        && changesOnly(['name', 'phone', 'language', 'notifications'])
        && isValidProfile(request.resource.data);
    }

    // Operators and listings

    match /operators/{operatorId} {
      allow read: if isUser(operatorId) || isAdmin();
    }

    match /operatorProfiles/{operatorId} {
      allow read: if isSignedIn();
    }

    match /listings/{listingId} {
      allow read: if (isSignedIn() && resource.data.status == 'published')
        || isUser(resource.data.operatorId)
        || isAdmin();
    }

    match /regions/{regionId} {
      allow read: if isSignedIn();
    }

    match /departures/{departureId} {
      allow read: if isSignedIn();
    }

    // Bookings and money

    function isPartyOrAdmin() {
      return isUser(resource.data.travellerId) || isUser(resource.data.operatorId) || isAdmin();
    }

    match /bookings/{bookingId} {
      allow read: if isPartyOrAdmin();
    }

    match /payments/{paymentId} {
      allow read: if isUser(resource.data.travellerId) || isAdmin();
    }

    match /refunds/{refundId} {
      allow read: if isUser(resource.data.travellerId) || isAdmin();
    }

    match /invoices/{invoiceId} {
      allow read: if isPartyOrAdmin();
    }

    match /problems/{bookingId} {
      allow read: if isPartyOrAdmin();
    }

    match /ledgerEntries/{bookingId} {
      allow read: if isUser(resource.data.operatorId) || isAdmin();
    }

    match /payouts/{payoutId} {
      allow read: if isUser(resource.data.operatorId) || isAdmin();
    }

    // Notices and rewards

    match /notices/{noticeId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['isRead'])
        && request.resource.data.isRead == true;
    }

    match /rewards/{rewardId} {
      allow read: if isSignedIn();
    }

    match /pointsEntries/{entryId} {
      allow read: if isUser(resource.data.userId);
    }

    match /vouchers/{voucherId} {
      allow read: if isUser(resource.data.userId);
    }

    // Saved items and plans. The id of a wishlist item or plan starts with its owner's id.

    function ownsId(id) {
      return isUser(id.split('_')[0]);
    }

    // An erased user's token stays valid for up to an hour.
    function hasUserRecord() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isValidWishlistItem(itemId, item) {
      return hasExactly(item, ['userId', 'listingId', 'addedAt'])
        && isUser(item.userId)
        && isText(item.listingId, 1, 200)
        && itemId == item.userId + '_' + item.listingId
        && item.addedAt is int;
    }

    match /wishlistItems/{itemId} {
      allow read: if isUser(resource.data.userId);
      allow create, update: if isValidWishlistItem(itemId, request.resource.data)
        && hasUserRecord();
      allow delete: if ownsId(itemId);
    }

    function isValidPlan(planId, plan) {
      return hasExactly(plan, ['id', 'userId', 'title', 'startDate', 'days', 'items',
                               'estBudgetPaisa', 'budgetPaisa', 'createdAt'])
        && plan.id == planId
        && isUser(plan.userId)
        && isText(plan.title, 1, 80)
        && plan.startDate.matches('^[0-9]{4}-[0-9]{2}-[0-9]{2}$')
        && plan.days is list && plan.days.size() <= 60
        && plan.items is list && plan.items.size() <= 120
        && plan.estBudgetPaisa is int
        && plan.budgetPaisa is int
        && plan.createdAt is int;
    }

    match /tripPlans/{planId} {
      allow read: if isUser(resource.data.userId);
      allow create, update: if ownsId(planId)
        && isValidPlan(planId, request.resource.data)
        && hasUserRecord();
      allow delete: if ownsId(planId);
    }

    match /priceAlerts/{alertId} {
      allow read: if isUser(resource.data.userId);
    }

    match /waitlistEntries/{entryId} {
      allow read: if isUser(resource.data.userId);
    }

    match /permitFees/{permitFeeId} {
      allow read: if isSignedIn();
    }

    // Chat. Admins have no access; a report copies the messages that they may see.

    function isInThread(thread) {
      return isUser(thread.travellerId) || isUser(thread.operatorId);
    }

    function getThread(threadId) {
      return get(/databases/$(database)/documents/threads/$(threadId)).data;
    }

    // The cap on unread messages stops a flood.
    function canSendTo(thread) {
      let recipientId = isUser(thread.travellerId) ? thread.operatorId : thread.travellerId;
      return isInThread(thread)
        && thread.blockedBy.size() == 0
        && thread.unreadCounts.get(recipientId, 0) < 200;
    }

    function isValidMessage(message) {
      return hasExactly(message, ['threadId', 'senderId', 'clientId', 'body', 'sentAt', 'readAt'])
        && isUser(message.senderId)
        && isText(message.clientId, 1, 64)
        && isText(message.body, 1, 2000)
        && message.sentAt == request.time
        && message.readAt == null;
    }

    match /threads/{threadId} {
      allow read: if isInThread(resource.data);
    }

    match /messages/{messageId} {
      allow read: if isInThread(getThread(resource.data.threadId));
      allow create: if isValidMessage(request.resource.data)
        && canSendTo(getThread(request.resource.data.threadId));
    }

    // Reviews and staff

    match /reviews/{reviewId} {
      allow read: if (isSignedIn() && resource.data.hidden == false)
        || isUser(resource.data.travellerId)
        || isAdmin();
    }

    match /reports/{reportId} {
      allow read: if isAdmin();
    }

    match /deletionRequests/{userId} {
      allow read: if isAdmin();
    }

    match /auditEntries/{entryId} {
      allow read: if isAdmin();
    }
  }
}
