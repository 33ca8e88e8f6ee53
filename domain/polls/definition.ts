import { DAY, HOUR } from '../durations';
import { mapVersions } from '../merge';
import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { pollInput, type PollInput } from './calls';
import { revisedPoll, type PollPost } from './poll';

const fields = { poll: pollInput.nullish() };

export const pollDefinition: PostDefinition<PollPost, typeof fields, { poll: PollInput }> = {
  section: 'feed',
  fields,
  savedInput: (post) => ({ poll: { options: labelsOf(post), closesAt: post.poll.closesAt } }),
  mergedInput(versions, merge) {
    const field = merge.fieldsOf(mapVersions(versions, pollIn));
    return {
      poll: {
        options: field('options', ({ options }) => options),
        closesAt: field('closesAt', ({ closesAt }) => closesAt),
      },
    };
  },
  blankForm(now) {
    const nextFullHour = Math.ceil(now / HOUR) * HOUR;
    return { poll: { options: ['', ''], closesAt: nextFullHour + 7 * DAY } };
  },
  formOf: (input) => ({ poll: pollIn(input) }),
  inputOf: ({ poll }) => ({ poll }),
  formTexts: ({ poll }) => poll.options,
  revise: (input, before, now) => ({ poll: revisedPoll(pollIn(input), before, now) }),
  texts: labelsOf,
  exported: ({ poll: { options, closesAt } }) => ({
    poll: {
      options: options.map(({ id, label, voteCount }) => ({ id, label, voteCount })),
      closesAt,
    },
  }),
};

export function pollIn({ poll }: { poll?: PollInput | null }): PollInput {
  refuseUnless(poll, 'invalidInput', 'poll');
  return poll;
}

function labelsOf({ poll }: PollPost): string[] {
  return poll.options.map(({ label }) => label);
}
