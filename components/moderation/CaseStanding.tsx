import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Case } from '@/domain/moderation/case';

const TONES = { open: 'warm', hidden: 'danger', dismissed: 'neutral' } as const;

function keyOf({ state, hiddenBy, targetType, openReportCount }: Case) {
  if (state === 'hidden') return targetType === 'user' ? 'standing.suspended' : 'standing.hidden';
  if (hiddenBy === 'moderator')
    return openReportCount > 0 ? 'standing.reportedAgain' : 'standing.objected';
  if (hiddenBy) return hiddenBy === 'wordList' ? 'standing.held' : 'standing.underReview';
  return `states.${state}` as const;
}

/** The words of the pills and the count, each false where it does not apply. */
export function useStanding(of: Case): {
  alert: string | false;
  state: string;
  count: string | false;
} {
  const { t } = useTranslation();
  return {
    alert: of.isAlert && t('official.alert'),
    state: t(`moderation.${keyOf(of)}`),
    count: of.reportCount > 0 && t('moderation.count', { count: of.reportCount }),
  };
}

export function CaseStanding({ of }: { of: Case }): ReactElement {
  const { alert, state, count } = useStanding(of);
  return (
    <Row spread wrap>
      <Row wrap>
        {alert && <StatusPill tone="danger" icon="warning" label={alert} />}
        <StatusPill tone={TONES[of.state]} label={state} />
      </Row>
      {count && <Fact icon="flag-outline" text={count} />}
    </Row>
  );
}
