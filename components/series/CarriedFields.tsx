import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldValue, valueText, type FieldDescription } from '@/components/forms/FieldValue';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { CarryOver } from '@/domain/events/carryOver';

interface Props extends Pick<CarryOver, 'fields' | 'unusualFields'> {
  describe: (name: string) => FieldDescription;
  onChange: (fields: string[]) => void;
}

/** What the later dates take from this edit, and what they may take from earlier ones. */
export function CarriedFields({ fields, unusualFields, describe, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const changed = fields.filter((name) => !unusualFields.includes(name));
  return (
    <>
      {changed.length > 0 && (
        <Column gap="sm">
          <SectionTitle>{t('series.review.changed')}</SectionTitle>
          <Card>
            {changed.map((name) => (
              <Column key={name}>
                <Text variant="small" tone="quiet">
                  {describe(name).label}
                </Text>
                <FieldValue {...describe(name)} />
              </Column>
            ))}
          </Card>
        </Column>
      )}
      {unusualFields.length > 0 && (
        <Column gap="sm">
          <SectionTitle>{t('series.review.unusual')}</SectionTitle>
          <Text variant="small" tone="quiet">
            {t('series.review.unusualHint')}
          </Text>
          <MenuCard>
            {unusualFields.map((name) => (
              <SwitchRow
                key={name}
                label={describe(name).label}
                hint={valueText(describe(name))}
                value={fields.includes(name)}
                onChange={(isOn) =>
                  onChange(isOn ? [...fields, name] : fields.filter((one) => one !== name))
                }
              />
            ))}
          </MenuCard>
        </Column>
      )}
    </>
  );
}
