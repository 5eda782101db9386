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

    function isActiveClub(clubId) {
      return isId(clubId) && get(/databases/$(database)/documents/clubs/$(clubId)).data.active;
    }

    match /users/{userId} {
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

    function isWhole(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isListOfAtMost(value, max) {
      return value is list && value.size() <= max;
    }

    function isNamedExercise(exercise) {
      return isId(exercise.id)
        && isText(exercise.name, 1, 60)
        && (exercise.machineId == null || isId(exercise.machineId));
    }

    function isEffort(effort) {
      return (effort.reps == null || isWhole(effort.reps, 1, 100))
        && (effort.durationSec == null || isWhole(effort.durationSec, 0, 7200))
        && (effort.reps != null || effort.durationSec > 0)
        && (effort.loadKg == null
          || (effort.loadKg is number && effort.loadKg >= 0 && effort.loadKg <= 500));
    }

    // Rules cannot loop, and their limit of 1,000 expressions has room for only
    // three exercises checked in full. So the first is, and the others are held
    // to a size. Nobody but the owner reads a workout.
    match /workouts/{id} {
      function isExercise(exercise) {
        return hasExactly(exercise, ['id', 'machineId', 'name', 'sets', 'reps', 'loadKg', 'durationSec', 'restSec'])
          && isNamedExercise(exercise)
          && isEffort(exercise)
          && isWhole(exercise.sets, 1, 20)
          && isWhole(exercise.restSec, 0, 600);
      }

      // Joining fails on a nested list or map, which refuses those too.
      function isSmall(exercise) {
        return exercise.keys().concat(exercise.values()).join('').size() <= 500;
      }

      // In a shorter list, the places wrap around.
      function areSmallAfterFirst(all, count) {
        return isSmall(all[1 % count]) && isSmall(all[2 % count]) && isSmall(all[3 % count])
          && isSmall(all[4 % count]) && isSmall(all[5 % count]) && isSmall(all[6 % count])
          && isSmall(all[7 % count]) && isSmall(all[8 % count]) && isSmall(all[9 % count])
          && isSmall(all[10 % count]) && isSmall(all[11 % count]) && isSmall(all[12 % count])
          && isSmall(all[13 % count]) && isSmall(all[14 % count]) && isSmall(all[15 % count])
          && isSmall(all[16 % count]) && isSmall(all[17 % count]) && isSmall(all[18 % count])
          && isSmall(all[19 % count]) && isSmall(all[20 % count]) && isSmall(all[21 % count])
          && isSmall(all[22 % count]) && isSmall(all[23 % count]) && isSmall(all[24 % count])
          && isSmall(all[25 % count]) && isSmall(all[26 % count]) && isSmall(all[27 % count])
          && isSmall(all[28 % count]) && isSmall(all[29 % count]);
      }

      function areExercises(all) {
        return isListOfAtMost(all, 30)
          && (all.size() == 0 || (isExercise(all[0]) && areSmallAfterFirst(all, all.size())));
      }

      function isValidWorkout(workout) {
        return hasExactly(workout, ['id', 'userId', 'name', 'notes', 'exercises', 'updatedAt', 'deleted'])
          && workout.id == id && isId(id)
          && workout.updatedAt is int
          && workout.deleted is bool
          && isText(workout.name, workout.deleted ? 0 : 1, 60)
          && isText(workout.notes, 0, 500)
          && areExercises(workout.exercises);
      }

      function isLaterEditOfMine() {
        return isMe(resource.data.userId)
          && request.resource.data.updatedAt > resource.data.updatedAt;
      }

      // A save first looks for a later edit, also of a workout that is new.
      allow get: if signedIn() && (resource == null || isMe(resource.data.userId));
      allow list: if isMe(resource.data.userId);
      // A deletion is an update too: it leaves an empty workout marked `deleted`.
      allow create, update: if isMeAndLive(request.resource.data.userId)
        && (resource == null || isLaterEditOfMine())
        && isValidWorkout(request.resource.data);
    }

    // A log's 600 sets are beyond that limit in any form, so it has the length
    // of its list checked, and its first and last entries.
    match /workoutLogs/{id} {
      function isLoggedExercise(exercise) {
        return hasExactly(exercise, ['id', 'machineId', 'name', 'sets'])
          && isNamedExercise(exercise)
          && isListOfAtMost(exercise.sets, 20)
          && hasExactly(exercise.sets[0], ['reps', 'loadKg', 'durationSec'])
          && isEffort(exercise.sets[0]);
      }

      function areLoggedExercises(all) {
        return isListOfAtMost(all, 30)
          && (all.size() == 0 || (isLoggedExercise(all[0]) && isLoggedExercise(all[all.size() - 1])));
      }

      function isValidLog(log) {
        return hasExactly(log, ['id', 'userId', 'workoutId', 'workoutName', 'startedAt', 'doneAt', 'exercises', 'machineIds'])
          && log.id == id && isId(id)
          && isId(log.workoutId)
          && isText(log.workoutName, 1, 60)
          && (log.startedAt == null || log.startedAt is int)
          && log.doneAt is int
          && isListOfAtMost(log.machineIds, 30)
          && areLoggedExercises(log.exercises);
      }

      allow read: if isMe(resource.data.userId);
      allow create: if isMeAndLive(request.resource.data.userId)
        && isValidLog(request.resource.data);
      // A log never changes, but the phone may replay its write or its deletion.
      allow update: if isMe(resource.data.userId) && request.resource.data == resource.data;
      allow delete: if signedIn() && (resource == null || isMe(resource.data.userId));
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

    // Any active club's desk can take a discount.
    match /discounts/{id} {
      allow read: if isMe(resource.data.userId)
        || hasRole(['admin'])
        || (hasRole(['staff', 'coach']) && isActiveClub(get(myProfilePath()).data.staffClubId));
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
