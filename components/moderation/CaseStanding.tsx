import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Case } from '@/domain/moderation/case';

const TONES = { open: 'warm', hidden: 'danger', dismissed: 'neutral' } as const;

function keyOf({ state, hiddenBy, targetType }: Case) {
  if (state === 'open' && hiddenBy === 'reports') return 'standing.underReview';
  if (state === 'open' && hiddenBy === 'moderator') return 'standing.objected';
  if (state === 'hidden') return targetType === 'user' ? 'standing.suspended' : 'standing.hidden';
  return `states.${state}` as const;
}

export function useStanding(of: Case): string {
  const { t } = useTranslation();
  return t(`moderation.${keyOf(of)}`);
}

export function CaseStanding({ of }: { of: Case }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row spread wrap>
      <StatusPill tone={TONES[of.state]} label={useStanding(of)} />
      <Fact icon="flag-outline" text={t('moderation.count', { count: of.reportCount })} />
    </Row>
  );
}
