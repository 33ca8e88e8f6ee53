import { percentOf } from '@/domain/polls/poll';

test.each([
  [
    [2, 1],
    [67, 33],
  ],
  [
    [1, 1, 1],
    [33, 33, 33],
  ],
  [
    [23, 17],
    [58, 43],
  ],
  [
    [0, 0],
    [0, 0],
  ],
])('votes %j are %j percent', (counts, percentages) => {
  const poll = { options: counts.map((voteCount) => ({ voteCount })) };
  expect(poll.options.map((option) => percentOf(option, poll))).toEqual(percentages);
});
