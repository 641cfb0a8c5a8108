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

    // Staff

    match /auditEntries/{entryId} {
      allow read: if isAdmin();
    }
  }
}
