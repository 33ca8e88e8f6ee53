import { DAY, HOUR } from '../durations';
import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { pollInput, type PollInput } from './calls';
import { revisedPoll, type PollPost } from './poll';

const fields = { poll: pollInput.nullish() };

export const pollDefinition: PostDefinition<PollPost, typeof fields, { poll: PollInput }> = {
  section: 'feed',
  fields,
  blankForm(now) {
    const nextFullHour = Math.ceil(now / HOUR) * HOUR;
    return { poll: { options: ['', ''], closesAt: nextFullHour + 7 * DAY } };
  },
  formOf: (post) => ({ poll: { options: labelsOf(post), closesAt: post.poll.closesAt } }),
  inputOf: ({ poll }) => ({ poll }),
  formTexts: ({ poll }) => poll.options,
  revise(input, before, now) {
    refuseUnless(input.poll, 'invalidInput', 'poll');
    return { poll: revisedPoll(input.poll, before, now) };
  },
  texts: labelsOf,
  exported: ({ poll: { options, closesAt } }) => ({
    poll: {
      options: options.map(({ id, label, voteCount }) => ({ id, label, voteCount })),
      closesAt,
    },
  }),
};

function labelsOf({ poll }: PollPost): string[] {
  return poll.options.map(({ label }) => label);
}
