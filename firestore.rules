rules_version = '2';

// Whatever is not allowed here is denied. A member writes only their own
// documents; Cloud Functions, which these rules do not bind, write the rest.
service cloud.firestore {
  match /databases/{database}/documents {

    function signedIn() {
      return request.auth != null;
    }

    function isMe(userId) {
      return signedIn() && request.auth.uid == userId;
    }

    function myProfilePath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // A token outlives a deleted account or a lost role by up to an hour, so
    // writes and privileges also ask the live user document.
    function isMeAndLive(userId) {
      return isMe(userId) && exists(myProfilePath());
    }

    function hasRole(roles) {
      return signedIn()
        && request.auth.token.get('role', 'member') in roles
        && get(myProfilePath()).data.role in roles;
    }

    function hasRoleAt(roles, clubId) {
      return hasRole(roles) && get(myProfilePath()).data.staffClubId == clubId;
    }

    function worksAt(clubId) {
      return hasRole(['admin']) || hasRoleAt(['staff', 'coach'], clubId);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isText(value, min, max) {
      return value is string && value.trim().size() >= min && value.size() <= max;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    match /users/{userId} {
      function isActiveClub(clubId) {
        return isId(clubId) && get(/databases/$(database)/documents/clubs/$(clubId)).data.active;
      }

      function areClubs(clubIds) {
        return clubIds is list && clubIds.size() <= 20
          && get(/databases/$(database)/documents/directory/clubs).data.clubs.keys().hasAll(clubIds);
      }

      function isValidProfile(user) {
        return isText(user.firstName, 1, 50)
          && isText(user.lastName, 1, 50)
          && user.phone.matches('[+][1-9][0-9]{6,14}')
          && (user.birthDate == null
            || user.birthDate.matches('(19|20)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'))
          && (user.homeClubId == resource.data.homeClubId || isActiveClub(user.homeClubId))
          && (user.followedClubIds == resource.data.followedClubIds || areClubs(user.followedClubIds))
          && user.pushOptIn is bool
          && user.pushOptInAnswered is bool;
      }

      allow get: if isMe(userId);
      allow update: if isMe(userId)
        && changesOnly(['firstName', 'lastName', 'phone', 'birthDate', 'homeClubId', 'followedClubIds', 'pushOptIn', 'pushOptInAnswered'])
        && isValidProfile(request.resource.data);
    }

    match /deviceTokens/{id} {
      function isValidToken(device) {
        return hasExactly(device, ['id', 'userId', 'platform', 'token'])
          && isText(device.token, 1, 512)
          && device.platform in ['ios', 'android']
          && device.id == id
          && id == device.userId + '_' + device.token;
      }

      allow create, update: if isMeAndLive(request.resource.data.userId)
        && isValidToken(request.resource.data);
      // By id, so that deleting a token that is already gone succeeds.
      allow delete: if isMe(id.split('_')[0]);
    }

    match /notifications/{id} {
      allow read: if isMe(resource.data.userId);
      allow update: if isMe(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /directory/clubs {
      allow get: if signedIn();
    }

    match /clubs/{id} {
      allow read: if signedIn();
    }

    match /classTypes/{id} {
      allow read: if signedIn();
    }

    match /sessions/{id} {
      allow read: if signedIn();
    }

    match /bookings/{id} {
      allow read: if isMe(resource.data.userId) || worksAt(resource.data.clubId);
    }

    match /machines/{id} {
      allow read: if signedIn();
    }

    match /machineCatalogues/{clubId} {
      allow get: if signedIn();
    }

    match /newsItems/{id} {
      allow read: if signedIn();
    }

    match /partners/{id} {
      allow read: if signedIn();
    }

    match /deals/{id} {
      allow read: if signedIn();
    }

    match /contactMessages/{id} {
      allow read: if isMe(resource.data.userId) || worksAt(resource.data.clubId);
    }

    match /referrals/{id} {
      allow read: if isMe(resource.data.referrerId) || worksAt(resource.data.clubId);
    }

    // Any club's desk can take a discount.
    match /discounts/{id} {
      allow read: if isMe(resource.data.userId) || hasRole(['staff', 'coach', 'admin']);
    }

    match /assessmentSlots/{id} {
      allow read: if (signedIn() && resource.data.state == 'open')
        || isMe(resource.data.memberId)
        || hasRoleAt(['coach'], resource.data.clubId);
    }

    // Health data: not for receptionists, and not for admins.
    match /assessmentResults/{id} {
      allow read: if isMe(resource.data.memberId) || hasRoleAt(['coach'], resource.data.clubId);
    }
  }
}
