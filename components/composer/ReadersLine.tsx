import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { isForGroups } from '@/domain/accounts/audiences';
import { dotted } from '@/domain/dotted';
import { isAlert } from '@/domain/news/alert';
import { meaningOf } from '@/domain/posts/addressing';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsAlert } from '@/hooks/news/useAlertChoice';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { formatMoment } from '@/lib/i18n/dates';
import { teamLabel } from '@/lib/i18n/readers';

/** Stands by the button, which can be pressed without scrolling to the choice of author and readers. */
export function ReadersLine({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  const [original, visibility, authorGroupId, municipalityId, groupIds, teamId, endsAt] = useWatch({
    control,
    name: [
      'original',
      'visibility',
      'authorGroupId',
      'municipalityId',
      'groupIds',
      'teamId',
      'alert.endsAt',
    ],
  });
  const isCleared = isAlert(original) && original.alert.allClear;
  const isHidden = original?.status === 'hidden';
  const alertsEveryone = useIsAlert({ control }) && !isCleared && !isHidden;
  const alert = {
    municipality: municipalityName(region, municipalityId),
    moment: formatMoment(endsAt, 'dayAndTime'),
  };
  const author = user.groups[authorGroupId ?? '']?.name;
  const group = author ?? groupIds.flatMap((id) => user.groups[id]?.name ?? []).join(', ');
  const readers =
    teamLabel(user, { visibility, teamId }) ??
    (isForGroups(visibility) && group
      ? t('composer.membersOf', { group })
      : t(`composer.visibilities.${meaningOf(visibility, authorGroupId)}`));
  const reach = isHidden
    ? t('decisions.nobodyIsTold')
    : dotted(author && t('composer.from', { author }), t('composer.visibleTo', { readers }));
  return (
    <Text variant="caption" tone={alertsEveryone ? 'danger' : 'quiet'} bold centered>
      {alertsEveryone ? t('composer.alertsEveryone', alert) : reach}
    </Text>
  );
}
