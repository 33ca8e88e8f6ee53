import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnValues } from '@/components/events/OwnValues';
import type { DateConflict, DateVersion } from '@/domain/calendarImport/calls';
import { dotted } from '@/domain/dotted';
import { isForGroups } from '@/domain/accounts/audiences';
import { useNow } from '@/hooks/ui/useNow';
import { formatMoment } from '@/lib/i18n/dates';
import { formatTimes } from '@/lib/i18n/eventTimes';

interface Props {
  conflicts: DateConflict[];
  overruledIds: string[];
  onChange: (overruledIds: string[]) => void;
}

/** The dates in which the file says something else than an editor typed. */
export function EditedDates({ conflicts, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();

  function valuesIn(version: DateVersion, fields: string[]): string[] {
    const { title, description, place, visibility, onWebsite } = version;
    const readers = dotted(
      t(`composer.visibilities.${isForGroups(visibility) ? 'groupInternal' : visibility}`),
      onWebsite && t('calendarImport.onWebsite'),
    );
    const texts: Record<string, string> = {
      title,
      description,
      place,
      readers,
      time: formatTimes(version, now),
    };
    return fields.map((name) => texts[name] || t('edits.empty'));
  }

  const dates = conflicts.map(({ postId, fields, own, file }) => ({
    id: postId,
    label: dotted(own.title, formatMoment(own.startsAt, 'day')),
    own: valuesIn(own, fields),
    offered: valuesIn(file, fields),
  }));
  return <OwnValues dates={dates} {...choice} />;
}
