import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LongCard } from '@/components/lists/LongCard';
import { Column } from '@/components/ui/Column';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/domain/dotted';
import { shortened } from '@/domain/text';

/** Enough to recognise a text. */
const SHOWN_LETTERS = 120;

const inBrief = (values: string[]): string =>
  dotted(...new Set(values.map((value) => shortened(value, SHOWN_LETTERS))));

interface Props {
  dates: { id: string; label: string; own: string[]; offered: string[] }[];
  overruledIds: string[];
  onChange: (overruledIds: string[]) => void;
}

/** The dates that keep their own values against a series or a file, unless they are switched on. */
export function OwnValues({ dates, overruledIds, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const ids = dates.map(({ id }) => id);
  if (dates.length === 0) return null;

  const switchFor = (some: string[]) => ({
    value: some.every((id) => overruledIds.includes(id)),
    onChange: (isOn: boolean) =>
      onChange(ids.filter((id) => (some.includes(id) ? isOn : overruledIds.includes(id)))),
  });
  return (
    <Column gap="sm">
      <SectionTitle>{t('edits.own.title', { count: dates.length })}</SectionTitle>
      <Text variant="small" tone="quiet">
        {t('edits.own.hint')}
      </Text>
      {dates.length > 2 && (
        <MenuCard>
          <SwitchRow label={t('edits.own.all')} {...switchFor(ids)} />
        </MenuCard>
      )}
      <LongCard
        rows={dates}
        renderRow={({ id, label, own, offered }) => (
          <SwitchRow
            key={id}
            label={label}
            hint={t(overruledIds.includes(id) ? 'edits.own.becomes' : 'edits.own.keeps', {
              own: inBrief(own),
              offered: inBrief(offered),
            })}
            {...switchFor([id])}
          />
        )}
      />
    </Column>
  );
}
