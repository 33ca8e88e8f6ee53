import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GROUP_LOOKS } from '@/components/groups/looks';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { Fact } from '@/components/ui/Fact';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/domain/dotted';
import type { InvitingGroup } from '@/domain/groups/invitation';

export function InvitationCard({ group }: { group: InvitingGroup }): ReactElement {
  const { t } = useTranslation();
  const { name, kind, description, municipalityName, joinMode } = group;
  return (
    <Card>
      <Column centered gap="sm">
        <Decoration>
          <IconTile round {...GROUP_LOOKS[kind]} size={80} />
        </Decoration>
        <Text role="heading" aria-level={2} variant="title" centered>
          {t('invitations.from', { name })}
        </Text>
        <Text tone="quiet" centered>
          {dotted(t(`groups.kinds.${kind}`), municipalityName)}
        </Text>
      </Column>
      {description !== '' && <Text>{description}</Text>}
      <Column gap="xs">
        <Fact icon="map-outline" text={t('invitations.anywhere')} />
        {joinMode === 'request' && (
          <Fact icon="enter-outline" text={t('groups.joinModeHints.request')} />
        )}
      </Column>
    </Card>
  );
}
