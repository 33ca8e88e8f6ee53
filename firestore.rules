rules_version = '2';

// A client writes only documents that it owns, and of those only the fields named here.
// Everything shared, counted or privileged goes through a Cloud Function. The rest is denied.
service cloud.firestore {
  match /databases/{database}/documents {

    function userWithId(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function me() {
      return userWithId(request.auth.uid);
    }

    // Tokens from before 2.0 name no session, and until the migration no user lists any.
    function admits(user) {
      return user.phoneVerified == true
        && request.auth.token.get('sessionId', 'first') in user.get('sessions', ['first']);
    }

    // An ID token outlives its session and its account, so the user document decides.
    // Guests pass too: what they lack is a home, and its audiences.
    function isResident() {
      return request.auth != null && admits(me());
    }

    function isOwner(userId) {
      return isResident() && request.auth.uid == userId;
    }

    function holdsAnyOf(audiences) {
      return isResident() && audiences.hasAny(me().audiences);
    }

    function livesInRegion(regionId) {
      return isResident() && me().homeMunicipalityId != null && me().regionId == regionId;
    }

    function roleIn(groupId) {
      return me().groups.get([groupId, 'role'], null);
    }

    function isMemberOf(groupId) {
      return isResident() && roleIn(groupId) != null;
    }

    function sharesGroupWith(user) {
      return isResident() && user.groups.keys().hasAny(me().groups.keys());
    }

    function administers(groupId) {
      return isResident() && roleIn(groupId) in ['admin', 'owner'];
    }

    function postWithId(postId) {
      return get(/databases/$(database)/documents/posts/$(postId)).data;
    }

    function writesAs(groupId) {
      return isResident() && roleIn(groupId) in ['editor', 'admin', 'owner'];
    }

    function answersFor(post) {
      return post.authorGroupId != null
        ? writesAs(post.authorGroupId)
        : isOwner(post.authorUserId)
          && (post.visibility != 'groupInternal' || isMemberOf(post.groupIds[0]));
    }

    function managesPost(post) {
      return answersFor(post) && (post.visibility != 'team' || holdsAnyOf(['team:' + post.teamId]));
    }

    function mayReadPost(post) {
      return holdsAnyOf(post.audiences) || managesPost(post);
    }

    // An author who has left all the groups that their event is for learns no more of them.
    function organises(post) {
      return managesPost(post)
        && (post.visibility != 'groups' || me().groups.keys().hasAny(post.groupIds));
    }

    function moderates(aCase) {
      return holdsAnyOf(aCase.audiences) && me().role == 'moderator' && !me().suspended;
    }

    // An author never learns who reported, even if they are a moderator.
    function mayReview(caseId) {
      let aCase = get(/databases/$(database)/documents/cases/$(caseId)).data;
      return moderates(aCase) && aCase.authorUserId != request.auth.uid;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // The server keeps these counts: see domain/usage.ts.
    function isBelow(limit, usage) {
      return usage == null || usage.count < limit || usage.until <= request.time.toMillis();
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // size() alone counts an emoji twice, where the app's counters count it once.
    function isText(value, maxLength) {
      return value is string && value.replace('.', 'x').size() <= maxLength;
    }

    match /regions/{regionId} {
      allow read: if true;
    }

    match /municipalities/{municipalityId} {
      allow read: if true;
    }

    match /users/{userId} {
      function isWasteChoice(choice) {
        return choice.keys().hasOnly(['zoneId', 'mutedKinds'])
          && isId(choice.zoneId)
          && choice.mutedKinds is list
          && isText(choice.mutedKinds.join(','), 2000);
      }

      function hasValidSettings(user) {
        let region = get(/databases/$(database)/documents/regions/$(user.regionId)).data;
        return user.language in ['de', 'fr', 'it', 'en']
          && user.defaultVisibility in ['municipality', 'region', 'groups']
          && user.selectedMunicipalityIds is list
          && user.selectedMunicipalityIds.size() <= region.municipalityIds.size()
          && user.selectedMunicipalityIds.hasOnly(region.municipalityIds)
          && (user.homeMunicipalityId == null
            || user.homeMunicipalityId in user.selectedMunicipalityIds)
          && (user.get('waste', null) == null || isWasteChoice(user.waste))
          && user.get('wantsLocalPosts', false) is bool
          && user.get('wantsOfficialPosts', true) is bool;
      }

      // Not isOwner, whose look-up of this same document would be billed as a second read.
      allow get: if request.auth != null && request.auth.uid == userId && admits(resource.data);
      allow update: if isOwner(userId)
        && changesOnly([
          'language', 'defaultVisibility', 'selectedMunicipalityIds', 'waste', 'wantsLocalPosts',
          'wantsOfficialPosts'
        ])
        && hasValidSettings(request.resource.data);

      match /votes/{postId} {
        allow read: if isOwner(userId);
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(userId);
        allow update: if isOwner(userId)
          && changesOnly(['read'])
          && request.resource.data.read == true;
      }

      match /bookmarks/{postId} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && request.resource.data.keys().hasOnly(['postId', 'createdAt'])
          && request.resource.data.postId == postId
          && request.resource.data.createdAt is int
          && mayReadPost(postWithId(postId));
      }

      match /blocks/{blockedId} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && blockedId != userId
          && request.resource.data.keys().hasOnly(['id', 'createdAt'])
          && request.resource.data.id == blockedId
          && request.resource.data.createdAt is int;
      }
    }

    match /profiles/{userId} {
      function isValid(profile) {
        return isText(profile.bio, 300)
          && (profile.photoUrl == null || isText(profile.photoUrl, 2000))
          && profile.directoryOptOut is bool;
      }

      function addsNoPhoto(profile) {
        return profile.photoUrl in [null, resource.data.photoUrl];
      }

      function addsNothing(profile) {
        return profile.bio in ['', resource.data.bio] && addsNoPhoto(profile);
      }

      allow get: if livesInRegion(resource.data.regionId)
        || isOwner(userId)
        || sharesGroupWith(userWithId(userId));
      allow list: if isResident()
        && me().homeMunicipalityId != null
        && resource.data.municipalityId == me().homeMunicipalityId
        && resource.data.directoryOptOut == false;
      allow update: if isOwner(userId)
        && changesOnly(['bio', 'photoUrl', 'directoryOptOut'])
        && (!me().suspended || addsNothing(request.resource.data))
        && (addsNoPhoto(request.resource.data) || isBelow(20, me().get('photoChanges', null)))
        && isValid(request.resource.data);
    }

    match /notificationPrefs/{userId} {
      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && request.resource.data.keys()
          .hasOnly([
            'groups', 'chat', 'events', 'answerReminders', 'dateReminders', 'feed', 'help', 'waste'
          ])
        && request.resource.data.values().hasOnly([true, false]);
    }

    match /pushTokens/{tokenDigest} {
      allow read: if isOwner(resource.data.userId);
    }

    match /groups/{groupId} {
      allow read: if livesInRegion(resource.data.regionId) || holdsAnyOf(resource.data.audiences);
      // Someone who was invited from elsewhere, and waits to be admitted.
      allow get: if isResident()
        && get(/databases/$(database)/documents/memberships/$(groupId + ':' + request.auth.uid))
          .data.state == 'requested';
    }

    match /memberships/{membershipId} {
      // By its id, so that a person can watch their own before it exists.
      allow get: if isOwner(membershipId.split(':')[1]);
      allow read: if isOwner(resource.data.userId)
        || administers(resource.data.groupId)
        || (isMemberOf(resource.data.groupId) && resource.data.state == 'active');
    }

    match /teams/{teamId} {
      allow read: if isMemberOf(resource.data.groupId);
    }

    match /alertReach/{postId} {
      allow get: if managesPost(postWithId(postId));
    }

    match /wasteZones/{zoneId} {
      allow read: if livesInRegion(resource.data.regionId)
        || (isResident() && resource.data.municipalityId in me().get('speaksFor', []));
    }

    match /posts/{postId} {
      allow read: if mayReadPost(resource.data);
    }

    match /ownAnswers/{userId} {
      allow get: if isOwner(userId);
    }

    match /signUps/{postId} {
      allow get: if organises(postWithId(postId));
    }

    match /attendance/{attendanceId} {
      // Only organisers see who declined. A helper's answer is never `declined`.
      function mayReadAnswer(answer, post) {
        return organises(post) || (holdsAnyOf(post.audiences)
          && (answer.helps == true || answer.state in ['accepted', 'waitlisted']));
      }

      allow read: if isOwner(resource.data.userId)
        || mayReadAnswer(resource.data, postWithId(resource.data.postId));
    }

    match /namedVotes/{voteId} {
      allow read: if holdsAnyOf(postWithId(resource.data.postId).audiences);
    }

    match /comments/{commentId} {
      allow read: if (resource.data.hidden == false && holdsAnyOf(postWithId(resource.data.postId).audiences))
        || isOwner(resource.data.authorUserId);
    }

    match /cases/{caseId} {
      allow read: if moderates(resource.data);
    }

    match /reports/{reportId} {
      allow get: if isOwner(resource.data.reporterId);
      allow read: if mayReview(resource.data.caseId);
    }

    match /caseLog/{entryId} {
      allow read: if mayReview(resource.data.caseId);
    }

    match /decisions/{caseId} {
      allow get: if isOwner(resource.data.userId)
        || (resource.data.groupId != null && writesAs(resource.data.groupId));
    }

    match /threads/{threadId} {
      allow read: if holdsAnyOf(resource.data.audiences);
    }

    match /messages/{messageId} {
      function threadOf(message) {
        return get(/databases/$(database)/documents/threads/$(message.threadId)).data;
      }

      function isOwnAndValid(message) {
        return message.keys().hasOnly(['id', 'threadId', 'text', 'imageUrl', 'postId', 'replyToId',
            'authorUserId', 'authorName', 'authorPhotoUrl', 'recorded', 'createdAt', 'changedAt'])
          && message.id == messageId
          && isId(messageId)
          && isOwner(message.authorUserId)
          && message.authorName == me().firstName + ' ' + me().lastName
          && message.authorPhotoUrl == null
          && isText(message.text, 2000)
          && (message.imageUrl == null ? message.text != '' : isText(message.imageUrl, 2000))
          && (!('postId' in message) || isId(message.postId))
          && (!('replyToId' in message) || isId(message.replyToId))
          && message.recorded == false
          && message.createdAt == request.time
          && message.get('changedAt', request.time) == request.time;
      }

      function mayReach(other, thread) {
        return (livesInRegion(other.regionId) && other.homeMunicipalityId != null)
          || sharesGroupWith(other)
          || thread.get('contactOf', '') in me().groups.keys().concat(other.groups.keys());
      }

      function mayWriteTo(userId, thread) {
        let profile = get(/databases/$(database)/documents/profiles/$(userId)).data;
        return mayReach(userWithId(userId), thread)
          && (!profile.directoryOptOut || thread.messageCount > 0 || thread.postId != null)
          && !exists(/databases/$(database)/documents/users/$(userId)/blocks/$(request.auth.uid));
      }

      function partnerIn(thread) {
        return thread.people[thread.people[0].authorUserId == request.auth.uid ? 1 : 0].authorUserId;
      }

      function mayWriteIn(thread) {
        return holdsAnyOf(thread.audiences)
          && !me().suspended
          && (thread.kind != 'direct' || mayWriteTo(partnerIn(thread), thread));
      }

      function isWithinHourlyLimit() {
        let state = /databases/$(database)/documents/chatStates/$(request.auth.uid);
        let sent = exists(state) ? get(state).data.get('sent', null) : null;
        return isBelow(600, sent);
      }

      allow read: if holdsAnyOf(threadOf(resource.data).audiences);
      allow create: if isOwnAndValid(request.resource.data)
        && mayWriteIn(threadOf(request.resource.data))
        && isWithinHourlyLimit();
    }

    match /chatStates/{userId} {
      // The server counts messages here, and could not if the owner had filled the document.
      function isValid(state) {
        let seen = state.get('seen', {});
        let mutedIds = state.get('mutedIds', []);
        return seen is map && seen.size() <= 5000
          && mutedIds is list && mutedIds.size() <= 1000
          && seen.values().join(',').matches('([0-9]{1,9}(,|$))*')
          && seen.keys().concat(mutedIds).join(',').toUtf8().size() <= 500000;
      }

      allow get: if isOwner(userId);
      allow create: if isOwner(userId)
        && request.resource.data.keys().hasOnly(['seen', 'mutedIds'])
        && isValid(request.resource.data);
      allow update: if isOwner(userId)
        && changesOnly(['seen', 'mutedIds'])
        && isValid(request.resource.data);
    }
  }
}
