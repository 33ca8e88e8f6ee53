import { RELEASE_1_0, RELEASE_1_1 } from '../../../support/fixtures';

describe.each([RELEASE_1_0, RELEASE_1_1])('of $release', ({ stored, migrated }) => {
  const inCollection = (name) =>
    Object.entries(stored).flatMap(([path, data]) => (path.startsWith(`${name}/`) ? data : []));

  test('a post counts those whom it listed, and names none of them', () => {
    for (const { id, thankerIds, event } of inCollection('posts')) {
      const post = migrated[`posts/${id}`];
      expect(JSON.stringify(post)).not.toMatch(/(thanker|accepted|waiting|helper)Ids/);
      expect(post.thanksCount).toBe(thankerIds.length);
      expect(post.event?.waitingCount).toBe(event?.waitingIds.length);
      for (const userId of thankerIds) {
        expect(migrated[`thanks/${id}_${userId}`]).toEqual({ postId: id, userId });
        expect(migrated[`ownAnswers/${userId}`].thankedIds).toContain(id);
      }
    }
  });

  test('everyone keeps their answer, their shifts and their turn', () => {
    const answers = inCollection('attendance').filter(
      ({ postId, state, helps }) => stored[`posts/${postId}`] && (state || helps),
    );
    expect(answers).not.toEqual([]);
    for (const { id, postId, userId, state, authorName } of answers) {
      const { acceptedIds, waitingIds, shifts, startsAt } = stored[`posts/${postId}`].event;
      const held = shifts.filter((one) => [...one.acceptedIds, ...one.waitingIds].includes(userId));
      const own = migrated[`ownAnswers/${userId}`].events[postId];
      expect(own).toMatchObject({ state, startsAt, position: waitingIds.indexOf(userId) + 1 });
      expect(Object.keys(own.shifts).sort()).toEqual(held.map((shift) => shift.id).sort());
      expect(migrated[`attendance/${id}`]).toMatchObject({ authorName, shifts: own.shifts });
      expect(migrated[`signUps/${postId}`]).toMatchObject({ acceptedIds, waitingIds });
    }
  });
});
