import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveRows } from '@/components/lists/LiveRows';
import { AuthorLine } from '@/components/people/AuthorLine';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import type { Case } from '@/domain/moderation/case';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { caseLogSource } from '@/lib/api/moderation';
import { CaseReports } from './CaseReports';
import { CaseStanding } from './CaseStanding';
import { LogRow } from './LogRow';

const VIEWS = ['reports', 'history'] as const;

/** All that a moderator knows of a case. */
export function CaseFile({ of }: { of: Case }): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('reports');
  const log = useLiveList(caseLogSource(of.id));
  const [latest] = log.rows;
  const views = VIEWS.map((value) => ({ value, label: t(`moderation.views.${value}`) }));

  const header = (
    <Column gap="md" style={styles.header}>
      <Card>
        <AuthorLine
          of={{ ...of, createdAt: of.changedAt, updatedAt: of.changedAt }}
          place={of.municipalityName}
        />
        <CaseStanding of={of} />
        {of.hiddenBy === 'reports' && (
          <Fact icon="eye-outline" text={t('moderation.dismissalRestores')} />
        )}
        {view === 'reports' && latest?.step === 'objected' && (
          <LogRow entry={latest} targetType={of.targetType} />
        )}
      </Card>
      <Segments label={t('moderation.review')} options={views} value={view} onChange={setView} />
    </Column>
  );

  if (view === 'reports') return <CaseReports caseId={of.id} header={header} />;
  return (
    <LiveRows
      list={log}
      header={header}
      skeleton="row"
      renderRow={(entry) => <LogRow entry={entry} targetType={of.targetType} />}
      empty={{ icon: 'time-outline', title: t('moderation.noHistory') }}
    />
  );
}

const styles = StyleSheet.create({ header: { marginVertical: spacing.sm } });
