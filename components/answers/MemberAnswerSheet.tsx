import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { NOBODY, withInParty, type Party } from '@/domain/events/answer';
import type { EventPost } from '@/domain/events/eventPost';
import type { RollCallEntry } from '@/domain/events/rollCall';
import { answerForMember } from '@/lib/api/attendance';
import { openProfile } from '@/lib/navigation';
import { AnswerButtons, type Reply } from './AnswerButtons';
import { PartyFields } from './PartyFields';

interface Props {
  post: EventPost;
  /** The entries of one person and their dependants. */
  family: [RollCallEntry, ...RollCallEntry[]];
  onAnswered: () => void;
  onClose: () => void;
}

/** Those who come, or everyone while nobody does. */
function partyAmong(family: RollCallEntry[]): Party {
  const coming = family.filter(({ state }) => state !== 'declined');
  const extraGuests = Math.max(...family.map((entry) => entry.extraGuests));
  return (coming.length > 0 ? coming : family).reduce(
    (party, { dependantId }) => withInParty(party, dependantId, true),
    { ...NOBODY, extraGuests },
  );
}

export function MemberAnswerSheet({ post, family, onAnswered, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ userId, userName: name }] = family;
  const [party, setParty] = useState(() => partyAmong(family));
  const dependants = family.flatMap((entry) =>
    entry.dependantId ? { id: entry.dependantId, firstName: entry.name } : [],
  );

  async function send(reply: Reply): Promise<void> {
    await answerForMember(userId, { ...reply, postId: post.id });
    onClose();
    onAnswered();
  }

  function leave(): void {
    onClose();
    openProfile(userId);
  }

  return (
    <Sheet visible title={t('answers.answerFor', { name })} onClose={onClose}>
      <Text tone="quiet">{t('answers.answerForHint', { name })}</Text>
      <PartyFields
        event={post.event}
        name={name}
        dependants={dependants}
        value={party}
        onChange={setParty}
      />
      <AnswerButtons
        party={party}
        acceptLabel={t('answers.acceptFor')}
        declineLabel={t('answers.declineFor')}
        send={send}
      />
      <MenuRow icon="person-outline" label={t('answers.openProfile')} onPress={leave} />
    </Sheet>
  );
}
