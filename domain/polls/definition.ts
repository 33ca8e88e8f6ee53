import { DAY, HOUR } from '../durations';
import { momentText } from '../i18n/dates';
import { mapVersions } from '../merge';
import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { pollInput, type PollInput } from './calls';
import { hasNamedVotes, isOpen, revisedPoll, savedPollInput, type PollPost } from './poll';

const fields = { poll: pollInput.nullish() };

export const pollDefinition: PostDefinition<PollPost, typeof fields, { poll: PollInput }> = {
  fields,
  savedInput: ({ poll }) => ({ poll: savedPollInput(poll) }),
  mergedInput(versions, merge) {
    const field = merge.fieldsOf(mapVersions(versions, pollIn));
    return {
      poll: {
        options: field('options', ({ options }) => options),
        closesAt: field('closesAt', ({ closesAt }) => closesAt),
        multiple: field('multiple', ({ multiple }) => !!multiple),
        named: field('named', ({ named }) => !!named),
      },
    };
  },
  blankForm(now) {
    const nextFullHour = Math.ceil(now / HOUR) * HOUR;
    return {
      poll: { options: ['', ''], closesAt: nextFullHour + 7 * DAY, multiple: false, named: false },
    };
  },
  formOf: (input) => ({ poll: pollIn(input) }),
  inputOf: ({ poll }) => ({ poll }),
  formTexts: ({ poll }) => poll.options,
  revise: (input, before, now) => ({ poll: revisedPoll(pollIn(input), before, now) }),
  runsUntil: ({ poll }) => poll?.closesAt,
  texts: ({ poll }) => savedPollInput(poll).options,
  exported: ({ poll: { options, closesAt, voterCount, named } }) => ({
    poll: {
      options: options.map(({ id, label, voteCount }) => ({ id, label, voteCount })),
      closesAt,
      voterCount,
      named,
    },
  }),
  publicDetails(post, translator, now) {
    const { t } = translator;
    const { options, closesAt } = savedPollInput(post.poll);
    const moment = momentText(translator, closesAt, 'dayAndTime');
    return {
      labels: [t('polls.type.name')],
      facts: [isOpen(post, now) ? t('polls.openUntil', { moment }) : t('pages.pollClosed')],
      choices: options,
      changesAt: closesAt,
    };
  },
  hasResponses: hasNamedVotes,
};

export function pollIn({ poll }: { poll?: PollInput | null }): PollInput {
  refuseUnless(poll, 'invalidInput', 'poll');
  return poll;
}
