import { timesText } from '../i18n/dates';
import { mapVersions } from '../merge';
import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { datePollInput, type DatePollInput } from './calls';
import {
  chosenDate,
  periodOfOption,
  revisedDatePoll,
  type DateOption,
  type DatePollPost,
} from './datePoll';
import { hasNamedVotes, isOpen } from './poll';

const fields = { datePoll: datePollInput.nullish() };

type Form = { datePoll: DatePollInput };

export const datePollDefinition: PostDefinition<DatePollPost, typeof fields, Form> = {
  fields,
  savedInput: ({ poll: { options, place, duration } }) => ({
    datePoll: { dates: options.map(({ startsAt }) => startsAt), place, duration },
  }),
  mergedInput(versions, merge) {
    const field = merge.fieldsOf(mapVersions(versions, datePollIn));
    return {
      datePoll: {
        dates: field('dates', ({ dates }) => dates),
        place: field('place', ({ place }) => place),
        duration: field('duration', ({ duration }) => duration ?? 0),
      },
    };
  },
  blankForm: () => ({ datePoll: { dates: [], place: '', duration: 0 } }),
  formOf: (input) => ({ datePoll: datePollIn(input) }),
  inputOf: ({ datePoll }) => ({ datePoll }),
  formTexts: ({ datePoll }) => [datePoll.place, ...datePoll.dates.map(String)],
  revise: (input, before, now) => ({ poll: revisedDatePoll(datePollIn(input), before, now) }),
  runsUntil: ({ datePoll }) => (datePoll?.dates.length ? Math.min(...datePoll.dates) : undefined),
  texts: ({ poll }) => [poll.place],
  exported: ({ poll: { options, place, duration, chosen } }) => ({
    poll: { options, place, duration, chosen },
  }),
  publicDetails(post, translator, now) {
    const { t } = translator;
    const { poll } = post;
    const textOf = (option: DateOption): string =>
      timesText(translator, periodOfOption(option, poll), now, 'longDay');
    const chosen = chosenDate(poll);
    if (chosen) return { facts: [t('datePolls.chosen', { date: textOf(chosen) }), poll.place] };
    return {
      labels: [t('datePolls.name')],
      facts: [poll.place, !isOpen(post, now) && t('pages.pollClosed')],
      choices: poll.options.map(textOf),
      changesAt: poll.closesAt,
    };
  },
  hasResponses: hasNamedVotes,
};

export function datePollIn({ datePoll }: { datePoll?: DatePollInput | null }): DatePollInput {
  refuseUnless(datePoll, 'invalidInput', 'datePoll');
  return datePoll;
}
