import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/ui/FilterChips';

const ICONS = {
  all: 'apps-outline',
  week: 'today-outline',
  accepted: 'checkmark-circle-outline',
} as const;

export type EventFilter = keyof typeof ICONS;

interface Props {
  value: EventFilter;
  offersWeek: boolean;
  onChange: (filter: EventFilter) => void;
}

export function EventFilters({ offersWeek, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const options = (Object.keys(ICONS) as EventFilter[])
    .filter((value) => offersWeek || value !== 'week')
    .map((value) => ({
      value,
      label: t(`events.filters.${value}`),
      icon: ICONS[value],
    }));
  return <FilterChips {...choice} label={t('events.filter')} options={options} />;
}
