/**
 * Who may see what, in the words of the product. It imports nothing, and knows nothing of the
 * audiences by which the app decides the same.
 */

export const isMember = (person, group) => group?.members.has(person) ?? false;

export const isPublic = (post) => ['municipality', 'region'].includes(post.visibility);

function isAddressed(person, post) {
  if (post.visibility === 'municipality') return person.home === post.place;
  if (post.visibility === 'region') return person.home.regionId === post.place.regionId;
  return post.groups.some((group) => isMember(person, group));
}

/** What a group writes also reaches its members, wherever they live. */
export const isMeantFor = (person, post) =>
  !person.isGone && (isAddressed(person, post) || isMember(person, post.asGroup));

export const maySee = (person, post) => !post.isHidden && isMeantFor(person, post);

/** An author can always open their own post, though no list shows it. */
export const mayOpen = (person, post) =>
  maySee(person, post) || (person === post.author && !person.isGone);

/** My region narrows the lists, except for one's own municipality and groups. */
export const follows = (person, post) =>
  maySee(person, post) &&
  (post.visibility !== 'region' ||
    !person.turnedOff.has(post.place) ||
    isMember(person, post.asGroup));

export const isForMembersOf = (group, post) =>
  post.asGroup === group || post.groups.includes(group);

export const isOnWebsiteOf = (group, post) =>
  post.asGroup === group && post.onWebsite && isPublic(post) && !post.isHidden;
