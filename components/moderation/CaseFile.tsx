import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveRows } from '@/components/lists/LiveRows';
import { AuthorLine } from '@/components/people/AuthorLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import type { Case } from '@/domain/moderation/case';
import type { Evidence } from '@/domain/moderation/report';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useTargetPreview } from '@/hooks/moderation/useTargetPreview';
import { caseLogSource, casesOfAuthorSource } from '@/lib/api/moderation';
import { goBack, openPost } from '@/lib/navigation';
import { CaseActions } from './CaseActions';
import { CaseOptions } from './CaseOptions';
import { CaseReports } from './CaseReports';
import { CaseRow } from './CaseRow';
import { CaseStanding } from './CaseStanding';
import { CurrentText } from './CurrentText';
import { LogRow } from './LogRow';

const VIEWS = ['reports', 'history', 'others'] as const;
const LISTS = { reports: CaseReports, history: CaseHistory, others: OtherCases };

/** All that a moderator knows of a case, and the verdicts. */
export function CaseFile({ of }: { of: Case }): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    of.reportCount > 0 ? 'reports' : 'history',
  );
  const preview = useTargetPreview(of);
  const [latest] = useLiveList(caseLogSource(of.id)).rows;
  const postId = preview.data?.postId;
  const views = VIEWS.filter((value) => value !== 'others' || of.authorUserId).map((value) => ({
    value,
    label: t(`moderation.views.${value}`),
  }));
  const List: ComponentType<ListProps> = LISTS[view];

  const header = (
    <Column gap="md" style={styles.header}>
      <Card>
        <AuthorLine
          of={{ ...of, createdAt: of.changedAt, updatedAt: of.changedAt }}
          place={dotted(of.group?.name, of.municipalityName)}
        />
        <CaseStanding of={of} />
        {of.hiddenBy === 'reports' && preview.data?.evidence && (
          <Fact icon="eye-outline" text={t('moderation.dismissalRestores')} />
        )}
        {!!of.authorUserId && !of.authorName && (
          <Fact icon="call-outline" text={t('moderation.accountDeleted')} />
        )}
        {view === 'reports' && latest?.step === 'objected' && (
          <LogRow entry={latest} targetType={of.targetType} />
        )}
        {!!postId && (
          <Button
            compact
            variant="secondary"
            label={t('decisions.openPost')}
            onPress={() => openPost(postId)}
          />
        )}
      </Card>
      {of.targetType !== 'user' && <CurrentText of={of} preview={preview} />}
      <Segments label={t('moderation.review')} options={views} value={view} onChange={setView} />
    </Column>
  );

  return (
    <Screen
      title={t('moderation.review')}
      onBack={goBack}
      actions={<CaseOptions of={of} />}
      footer={<CaseActions of={of} preview={preview} />}
    >
      <List of={of} header={header} current={preview.data?.evidence} />
    </Screen>
  );
}

interface ListProps {
  of: Case;
  header: ReactElement;
  current?: Evidence | null;
}

function CaseHistory({ of, header, current }: ListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveRows
      list={useLiveList(caseLogSource(of.id))}
      header={header}
      skeleton="row"
      renderRow={(entry) => <LogRow entry={entry} targetType={of.targetType} current={current} />}
      empty={{ icon: 'time-outline', title: t('moderation.noHistory') }}
    />
  );
}

function OtherCases({ of, header }: ListProps): ReactElement {
  const { t } = useTranslation();
  const all = useLiveList(casesOfAuthorSource(useAccount().user, of));
  return (
    <LiveRows
      list={{ ...all, rows: all.rows.filter(({ id }) => id !== of.id) }}
      header={header}
      renderRow={(row) => <CaseRow of={row} />}
      empty={{ icon: 'shield-checkmark-outline', title: t('moderation.noOthers') }}
    />
  );
}

const styles = StyleSheet.create({ header: { marginVertical: spacing.sm } });
