import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { dotted } from '@/domain/dotted';
import type { EventPost } from '@/domain/events/eventPost';
import { placesLeft } from '@/domain/participants';
import { openShifts } from '@/domain/shifts/shift';
import { openPost } from '@/lib/navigation';

const EXAMPLES = 4;

/** A card's call for helpers, while any are missing. */
export function HelpWanted({ post, now }: { post: EventPost; now: number }): ReactElement | null {
  const { t } = useTranslation();
  const open = openShifts(post.event, now);
  if (open.length === 0) return null;
  const count = open.reduce((sum, shift) => sum + placesLeft(shift), 0);
  const labels = [...new Set(open.map(({ label }) => label))];
  return (
    <MenuRow
      icon="hand-left-outline"
      tone="pink"
      label={t('shifts.wanted', { count })}
      hint={dotted(...labels.slice(0, EXAMPLES), labels.length > EXAMPLES && '…')}
      onPress={() => openPost(post.id)}
    />
  );
}
