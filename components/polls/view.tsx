import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposerOption, PostView } from '@/components/postBase/postView';
import { Fact } from '@/components/ui/Fact';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { pollIn } from '@/domain/polls/definition';
import type { PollPost } from '@/domain/polls/poll';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { i18n } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { pollCard } from './card';
import { PollBallot } from './PollBallot';
import { PollFields } from './PollFields';
import { VotersButton } from './VotersButton';

export const pollView: PostView<PollPost> = {
  ...pollCard,
  exampleTitle: () => i18n.t('polls.type.exampleTitle'),
  titleLabel: () => i18n.t('composer.question'),
  LeadFields: PollFields,
  options: [switchOption('multiple'), switchOption('named')],
  describeField(name, input) {
    const { options, closesAt, ...terms } = pollIn(input);
    if (name === 'multiple' || name === 'named') {
      const text = i18n.t(terms[name] ? 'datePolls.answers.yes' : 'datePolls.answers.no');
      return { label: i18n.t(`polls.${name}.name`), text };
    }
    return name === 'options'
      ? { label: i18n.t('polls.answers'), text: options.join('\n') }
      : { label: i18n.t('polls.closes'), text: formatMoment(closesAt, 'dayAndTime') };
  },
  Page: PollPage,
};

function switchOption(term: 'multiple' | 'named'): ComposerOption {
  const name = (): string => i18n.t(`polls.${term}.name`);
  function Fields({ control }: ComposerPart): ReactElement {
    const { value, onChange, error } = useField(control, `poll.${term}`);
    return (
      <>
        <SwitchRow
          label={name()}
          hint={i18n.t(`polls.${term}.hint`)}
          value={!!value}
          onChange={onChange}
        />
        {!!error && <Fact icon="alert-circle" tone="danger" text={error} />}
      </>
    );
  }
  return { name, paths: [`poll.${term}`], summary: ({ poll }) => poll[term] && name(), Fields };
}

function PollPage({ post }: { post: PollPost }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PollBallot post={post} />
      {!post.poll.named && <Fact icon="eye-off-outline" text={t('polls.secret')} />}
      <VotersButton post={post} label={t('polls.voters')} />
    </>
  );
}
