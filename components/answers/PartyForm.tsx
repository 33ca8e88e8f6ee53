import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/domain/dotted';
import { hasSomeone, sizeOf } from '@/domain/events/answer';
import type { EventPost } from '@/domain/events/eventPost';
import { placesLeft } from '@/domain/participants';
import { useAccount } from '@/hooks/account/useAccount';
import { useAttendance } from '@/hooks/events/useAttendance';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { PartyFields } from './PartyFields';

interface Props {
  post: EventPost;
  onClose: () => void;
}

export function PartyForm({ post, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { event, state, party: known, acceptFor, now } = useAttendance(post);
  const [party, setParty] = useState(known);
  const mustWait = state === 'declined' && sizeOf(party) > placesLeft(event);

  function accept(): void {
    onClose();
    acceptFor(party);
  }

  return (
    <Sheet visible title={t('answers.whoComes')} onClose={onClose}>
      <Text tone="quiet">{dotted(post.title, formatTimes(event, now))}</Text>
      <PartyFields event={event} dependants={user.dependants} value={party} onChange={setParty} />
      {mustWait && <Text>{t('answers.partyWaits')}</Text>}
      <Button label={t('events.accept')} disabled={!hasSomeone(party)} onPress={accept} />
    </Sheet>
  );
}
