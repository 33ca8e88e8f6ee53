import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MunicipalityField } from '@/components/forms/MunicipalityField';
import type { ComposerOption } from '@/components/postBase/postView';
import { SCHEDULE_OPTIONS } from '@/components/schedule/scheduleOptions';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { homeOfAuthor, suitsWebsite } from '@/domain/posts/addressing';
import { municipalityName } from '@/domain/regions';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { i18n } from '@/lib/i18n';

/** What waits behind "More options" for every type. A type's own are in its view. */
export const COMMON_OPTIONS: ComposerOption[] = [
  {
    name: () => i18n.t('composer.onWebsite'),
    paths: ['onWebsite'],
    isOffered: suitsWebsite,
    summary: ({ onWebsite }) => onWebsite && i18n.t('composer.onWebsite'),
    Fields: WebsiteSwitch,
  },
  ...SCHEDULE_OPTIONS,
  {
    name: () => i18n.t('composer.municipality'),
    paths: ['municipalityId'],
    isOffered: ({ visibility }) => visibility === 'region',
    summary: ({ municipalityId, authorGroupId }, { user, region }) =>
      municipalityId !== homeOfAuthor(user, authorGroupId) &&
      municipalityName(region, municipalityId),
    Fields: TargetField,
  },
];

function WebsiteSwitch({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const onWebsite = useField(control, 'onWebsite');
  return (
    <SwitchRow label={t('composer.onWebsite')} hint={t('composer.onWebsiteHint')} {...onWebsite} />
  );
}

function TargetField({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const target = useField(control, 'municipalityId');
  return <MunicipalityField label={t('composer.municipality')} {...target} />;
}
