import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { openWebsite } from '@/lib/navigation';

/** The same in all of Switzerland, so they need neither a clerk nor a connection. */
const NUMBERS = [
  ['112', 'general'],
  ['117', 'police'],
  ['118', 'fire'],
  ['144', 'ambulance'],
  ['145', 'poison'],
] as const;

/** A tap hands the number to the phone, which asks once more before it calls. */
export function EmergencyNumbers(): ReactElement {
  const { t } = useTranslation();
  const { card, border } = useTheme();
  return (
    <Column gap="sm">
      <SectionTitle>{t('municipality.emergency.title')}</SectionTitle>
      <Row wrap>
        {NUMBERS.map(([number, service]) => (
          <Tappable
            key={number}
            role="link"
            label={`${number} ${t(`municipality.emergency.${service}`)}`}
            onPress={() => openWebsite(`tel:${number}`)}
            style={[styles.tile, { backgroundColor: card, borderColor: border }]}
          >
            <Text variant="heading" tone="danger">
              {number}
            </Text>
            <Text variant="small">{t(`municipality.emergency.${service}`)}</Text>
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
