import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GROUP_LOOKS } from '@/components/groups/looks';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { Fact } from '@/components/ui/Fact';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/domain/dotted';
import type { InvitingGroup } from '@/domain/groups/invitation';
import { goBack } from '@/lib/navigation';
import { useSession } from '@/lib/stores/session';
import { AcceptButton, SignUpButtons, type FoundInvitation } from './AcceptButtons';

/** A valid invitation, as the invited person sees it. */
export function InvitationPage(invitation: FoundInvitation): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSession((session) => session.userId !== null);
  const Buttons = isSignedIn ? AcceptButton : SignUpButtons;
  return (
    <Screen title={t('invitations.title')} onBack={goBack} footer={<Buttons {...invitation} />}>
      <ScrollBody>
        <GroupCard group={invitation.group} />
      </ScrollBody>
    </Screen>
  );
}

function GroupCard({ group }: { group: InvitingGroup }): ReactElement {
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
