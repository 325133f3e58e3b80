rules_version = '2';

// A path with no rule is closed to every client: loginCodes, passengerSecrets, pushTokens and media.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCallerAccount() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A self-registered user has no account document, and a disabled user's token stays valid for an hour.
    function isActive() {
      return request.auth != null && getCallerAccount().status == 'active';
    }

    function isAccountOwner(userId) {
      return request.auth != null && request.auth.uid == userId && isActive();
    }

    function hasRole(role) {
      return isActive() && role in request.auth.token.get('roles', []) && role in getCallerAccount().roles;
    }

    function isStaff() {
      return hasRole('staff') && request.auth.token.firebase.sign_in_provider == 'password';
    }

    function canReadAccount(userId) {
      return isAccountOwner(userId) || isStaff();
    }

    function hasOnlyChanged(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isReadReceipt() {
      return hasOnlyChanged(['readAt']) && resource.data.readAt == null && request.resource.data.readAt == request.time;
    }

    function hasValidSettings(account) {
      return account.biometricLock is bool
        && account.notifPrefs.keys().hasOnly(['flight', 'statement', 'offer'])
        && account.notifPrefs.flight is bool
        && account.notifPrefs.statement is bool
        && account.notifPrefs.offer is bool;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function hasValidAttachment(message, userId, messageId) {
      return message.attachmentKey == null
        ? message.attachment == null
        : message.attachmentKey == 'users/' + userId + '/uploads/' + messageId
          && message.attachment.keys().hasOnly(['name', 'contentType', 'byteCount'])
          && isText(message.attachment.name, 255)
          && isText(message.attachment.contentType, 100)
          && message.attachment.byteCount is int;
    }

    function isValidReference(reference) {
      return reference.keys().hasOnly(['type', 'recordId', 'title', 'subtitle'])
        && reference.type in ['request', 'flight', 'cardUsage', 'statement']
        && reference.recordId.matches('[A-Za-z0-9][A-Za-z0-9:_-]{0,159}')
        && isText(reference.title, 500)
        && isText(reference.subtitle, 500);
    }

    function isValidClientMessage(message, userId, messageId) {
      return message.keys().hasOnly([
          'channelId', 'authorId', 'authorRole', 'body', 'attachmentKey', 'attachment', 'reference', 'sentAt', 'readAt'
        ])
        && message.channelId == userId
        && message.authorId == userId
        && message.authorRole == 'client'
        && isText(message.body, 4000)
        && (message.body != '' || message.attachmentKey != null || message.reference != null)
        && hasValidAttachment(message, userId, messageId)
        && (message.reference == null || isValidReference(message.reference))
        && message.sentAt == request.time
        && message.readAt == null;
    }

    match /users/{userId} {
      allow read: if canReadAccount(userId);
      allow update: if isAccountOwner(userId)
        && hasOnlyChanged(['notifPrefs', 'biometricLock'])
        && hasValidSettings(request.resource.data);

      match /{collectionName}/{recordId} {
        allow read: if canReadAccount(userId) && collectionName in [
          'flightRequests', 'quotes', 'flights', 'passengers', 'documents', 'jetCards', 'cardUsage', 'payments',
          'aircraft', 'maintenanceWindows', 'aircraftBookings', 'statements', 'preferenceSheets', 'messages',
          'notifications'
        ];
      }

      match /statements/{statementId}/lines/{lineId} {
        allow read: if canReadAccount(userId);
      }

      match /messages/{messageId} {
        allow create: if isAccountOwner(userId) && isValidClientMessage(request.resource.data, userId, messageId);
        allow update: if isAccountOwner(userId) && resource.data.authorRole == 'staff' && isReadReceipt();
      }

      match /notifications/{notificationId} {
        allow update: if isAccountOwner(userId) && isReadReceipt();
      }
    }

    match /emptyLegs/{emptyLegId} {
      allow read: if hasRole('member') || isStaff();
    }

    match /cardPlans/{planId} {
      allow read: if hasRole('member') || isStaff();
    }

    match /threads/{userId} {
      allow read: if isStaff();
    }

    match /auditEvents/{eventId} {
      allow read: if isStaff();
    }

    // Collection-group queries, which staff use to list records across accounts.
    match /{path=**}/flightRequests/{recordId} {
      allow read: if isStaff();
    }

    match /{path=**}/flights/{recordId} {
      allow read: if isStaff();
    }

    match /{path=**}/aircraft/{recordId} {
      allow read: if isStaff();
    }

    match /{path=**}/payments/{recordId} {
      allow read: if isStaff();
    }
  }
}
