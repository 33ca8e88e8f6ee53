import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { Membership } from '@/domain/groups/membership';
import { useAction } from '@/hooks/actions/useAction';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { changeMembership, membersSource } from '@/lib/api/groups';
import { formatAge } from '@/lib/i18n/dates';
import { nameOf } from '@/lib/i18n/names';
import { ApproveAllButton } from './ApproveAllButton';
import { MemberRow } from './MemberRow';

const DECISIONS = { requested: ['approve', 'refuse'], removed: ['pardon'] } as const;
type Outside = keyof typeof DECISIONS;

interface DecisionProps {
  about: Membership;
  action: (typeof DECISIONS)[Outside][number];
}

function DecisionButton({ about, action }: DecisionProps): ReactElement {
  const { t } = useTranslation();
  const { groupId, userId } = about;
  const { run, busy } = useAction(changeMembership);
  return (
    <Button
      compact
      variant={action === 'approve' ? 'primary' : 'secondary'}
      label={t(`groupAdmin.decisions.${action}`)}
      details={nameOf(about)}
      busy={busy}
      onPress={() => run({ groupId, userId, action })}
    />
  );
}

/** Those who asked to join, or those who were removed, with what an admin can decide. */
export function OutsiderList({
  groupId,
  state,
}: {
  groupId: string;
  state: Outside;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const list = useLiveList(membersSource({ groupId, state }));
  return (
    <LiveRows
      list={list}
      header={
        state === 'requested' ? (
          <ApproveAllButton groupId={groupId} requests={list.rows} />
        ) : undefined
      }
      skeleton="row"
      empty={{
        icon: 'checkmark-done-outline',
        title: t(`groupAdmin.${state}.empty`),
        hint: t(`groupAdmin.${state}.emptyHint`),
      }}
      renderRow={(person) => (
        <Card key={person.id} role="article">
          <MemberRow member={person} subtitle={formatAge(person.since, now)} />
          <Row wrap>
            {DECISIONS[state].map((action) => (
              <DecisionButton key={action} about={person} action={action} />
            ))}
          </Row>
        </Card>
      )}
    />
  );
}
