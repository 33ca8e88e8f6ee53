import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { isAlert } from '@/domain/news/alert';
import { meaningOf } from '@/domain/posts/addressing';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsAlert } from '@/hooks/news/useAlertChoice';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { formatMoment } from '@/lib/i18n/dates';
import { teamLabel } from '@/lib/i18n/readers';

/** Stands by the button, which can be pressed without scrolling to the choice of readers. */
export function ReadersLine({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  const [original, visibility, authorGroupId, municipalityId, teamId, endsAt] = useWatch({
    control,
    name: ['original', 'visibility', 'authorGroupId', 'municipalityId', 'teamId', 'alert.endsAt'],
  });
  const isCleared = isAlert(original) && original.alert.allClear;
  const isHidden = original?.status === 'hidden';
  const alertsEveryone = useIsAlert({ control }) && !isCleared && !isHidden;
  const alert = {
    municipality: municipalityName(region, municipalityId),
    moment: formatMoment(endsAt, 'dayAndTime'),
  };
  const readers =
    teamLabel(user, { visibility, teamId }) ??
    t(`composer.visibilities.${meaningOf(visibility, authorGroupId)}`);
  const reach = isHidden ? t('decisions.nobodyIsTold') : t('composer.visibleTo', { readers });
  return (
    <Text variant="caption" tone={alertsEveryone ? 'danger' : 'quiet'} bold centered>
      {alertsEveryone ? t('composer.alertsEveryone', alert) : reach}
    </Text>
  );
}
