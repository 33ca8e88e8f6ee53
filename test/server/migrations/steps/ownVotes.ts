import { RELEASE_1_1 } from '../../../support/fixtures';

const { stored, migrated } = RELEASE_1_1;

test('each vote is among its voter’s own answers', () => {
  const votes = Object.entries(stored).flatMap(([path, vote]) =>
    path.includes('/votes/') && stored[`posts/${vote.postId}`] ? vote : [],
  );
  expect(votes).not.toEqual([]);
  for (const { postId, userId, optionId } of votes) {
    expect(migrated[`ownAnswers/${userId}`].votes[postId].answers).toEqual({ [optionId]: 'yes' });
  }
});
