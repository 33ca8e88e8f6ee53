import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { meaningOf } from '@/domain/posts/addressing';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { formatMoment } from '@/lib/i18n/dates';

/** Stands by the button, which can be pressed without scrolling to the choice of readers. */
export function ReadersLine({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { region } = useAccount();
  const [type, original, visibility, authorGroupId, municipalityId, { isOn, endsAt }] = useWatch({
    control,
    name: ['type', 'original', 'visibility', 'authorGroupId', 'municipalityId', 'alert'],
  });
  const isAlert = type === 'news' && isOn && !original?.alert?.allClear;
  const alert = {
    municipality: municipalityName(region, municipalityId),
    moment: formatMoment(endsAt, 'dayAndTime'),
  };
  const readers = t(`composer.visibilities.${meaningOf(visibility, authorGroupId)}`);
  return (
    <Text variant="caption" tone={isAlert ? 'danger' : 'quiet'} bold centered>
      {isAlert ? t('composer.alertsEveryone', alert) : t('composer.visibleTo', { readers })}
    </Text>
  );
}
