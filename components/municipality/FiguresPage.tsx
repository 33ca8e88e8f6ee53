import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { TOTALS, type CouncilFigures } from '@/domain/groups/figures';
import type { Group } from '@/domain/groups/group';
import { useRequest } from '@/hooks/lists/useRequest';
import { councilFigures } from '@/lib/api/groups';
import { i18n } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { goBack } from '@/lib/navigation';
import { copyText } from '@/lib/share';

/** The first row holds the columns' titles. */
type Rows = (string | number)[][];

function tablesOf({ countedAt, totals, months }: CouncilFigures): [Rows, Rows] {
  const { t } = i18n;
  return [
    [
      [formatMoment(countedAt, 'longDate'), t('municipality.figures.number')],
      ...TOTALS.map((name) => [t(`municipality.figures.totals.${name}`), totals[name]]),
    ],
    [
      (['month', 'posts', 'events'] as const).map((name) => t(`municipality.figures.${name}`)),
      ...months.map((one) => [formatMoment(one.startsAt, 'month'), one.posts, one.events]),
    ],
  ];
}

export function FiguresPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const title = t('municipality.figures.title');
  const { data, ...loading } = useRequest(useCallback(() => councilFigures(group.id), [group.id]));
  if (!data) return <PendingScreen title={title} of={loading} />;

  const [totals, months] = tablesOf(data);
  // With tabs between them, cells paste into a spreadsheet as a table.
  const copy = () => copyText([...totals, [], ...months].map((row) => row.join('\t')).join('\n'));
  return (
    <Screen title={title} subtitle={group.name} onBack={goBack}>
      <ScrollBody>
        <Text tone="quiet">{t('municipality.figures.intro')}</Text>
        <Table rows={totals} />
        <Table rows={months} />
        <Text variant="small" tone="quiet">
          {t('municipality.figures.method')}
        </Text>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('municipality.figures.copy')}
          onPress={copy}
        />
      </ScrollBody>
    </Screen>
  );
}

function Table({ rows }: { rows: Rows }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="table">
      {rows.map((cells, row) => (
        <Row key={row} role="row">
          {cells.map((value, column) => (
            <Text
              key={column}
              role={row === 0 ? 'columnheader' : 'cell'}
              variant={row === 0 ? 'small' : 'body'}
              tone={row === 0 ? 'quiet' : undefined}
              bold={row === 0 || column > 0}
              style={column === 0 ? styles.name : styles.number}
            >
              {typeof value === 'number' ? t('municipality.figures.value', { value }) : value}
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  number: { minWidth: '24%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
