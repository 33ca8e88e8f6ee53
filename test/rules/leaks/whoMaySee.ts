/**
 * Who may see what, in the words of the product. It imports nothing, and knows nothing of the
 * audiences by which the app decides the same.
 */

export const isMember = (person, group) => group?.members.has(person) ?? false;

export const isPublic = (post) => ['municipality', 'region'].includes(post.visibility);

/** A resident's home, or where a guest was invited. */
export const placeOf = ({ home, host }) => host ?? home;

const isOutsideItsTeam = (person, post) =>
  post.visibility === 'team' && !post.groups[0].team.members.has(person);

function isAddressed(person, post) {
  if (post.visibility === 'municipality') return person.home === post.place;
  if (post.visibility === 'region') return person.home.regionId === post.place.regionId;
  return post.groups.some((group) => isMember(person, group));
}

/** What a group writes also reaches its members, wherever they live. */
export const isMeantFor = (person, post) =>
  !person.isGone &&
  !isOutsideItsTeam(person, post) &&
  (isAddressed(person, post) || isMember(person, post.asGroup));

export const maySee = (person, post) => !post.isHidden && isMeantFor(person, post);

/** A group's post is its present editors'. A forum post is its author's while they are a member. */
export function manages(person, post) {
  if (person.isGone || isOutsideItsTeam(person, post)) return false;
  if (post.asGroup) return post.asGroup.editors.has(person);
  return (
    person === post.author && (post.visibility !== 'groupInternal' || isAddressed(person, post))
  );
}

export const isOwn = (person, post) => person === post.author && !post.asGroup;

/** Whoever manages a post can open it, even if no list shows it. */
export const mayOpen = (person, post) => maySee(person, post) || manages(person, post);

export const seesDeclines = (person, post) =>
  manages(person, post) && (isPublic(post) || isAddressed(person, post));

/** An enquiry is its sender's, and its group's present editors'. */
export const readsEnquiry = (person, { sender, group }) =>
  !person.isGone && (person === sender || group.editors.has(person));

export const showsOnProfile = (reader, person, group) =>
  isMember(person, group) &&
  (isMember(reader, group) ||
    (group.joinMode === 'open' &&
      !person.isUnlisted &&
      [person, group].every((one) => placeOf(one).regionId === reader.home.regionId)));

/** My region narrows the lists, except for one's own municipality and groups. */
export const follows = (person, post) =>
  maySee(person, post) &&
  (post.visibility !== 'region' ||
    !person.turnedOff.has(post.place) ||
    isMember(person, post.asGroup));

export const isForMembersOf = (group, post) =>
  post.asGroup === group || post.groups.includes(group);

/** A post can be pinned where it is for all members of just one group. */
export const forumOf = ({ visibility, groups }) =>
  visibility !== 'team' && new Set(groups).size === 1 ? groups[0] : undefined;

/** Only what a group says in public, and has marked so, leaves the app. */
export const isForAnyone = (post) =>
  Boolean(post.asGroup) && post.onWebsite && isPublic(post) && !post.isHidden;

export const isOnWebsiteOf = (group, post) => post.asGroup === group && isForAnyone(post);

/** A person's own event is cancelled when their account goes. */
export const isCalledOff = (post) => post.type === 'event' && !post.asGroup && post.author.isGone;

/** An organiser sees a child who comes, and a group's editor also one who is enrolled there. */
export const seesChildAt = (post, person, { child }) =>
  seesDeclines(person, post) &&
  (child.events.includes(post) ||
    (post.visibility !== 'team' &&
      child.groups.some((group) => group.editors.has(person) && isForMembersOf(group, post))));
