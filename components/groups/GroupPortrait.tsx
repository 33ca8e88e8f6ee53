import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '@/components/chat/MessageButton';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { LinkedText } from '@/components/ui/LinkedText';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { PictureGrid } from '@/components/ui/PictureGrid';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StatusPill } from '@/components/ui/StatusPill';
import { livesIn } from '@/domain/accounts/user';
import { CONTACT_FIELDS } from '@/domain/groups/contactDetails';
import { isFrozen, servesThePublic, type Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { trustedMediaUrl } from '@/lib/media';
import { openWebsite } from '@/lib/navigation';
import { ContactDetails } from './ContactDetails';
import { ContactPerson } from './ContactPerson';
import { JoinBar } from './JoinBar';
import { LeaveButton } from './LeaveButton';
import { GROUP_LOOKS } from './looks';
import { Seal } from './Seal';
import { Vacancy } from './Vacancy';

export function GroupPortrait({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isMember = mayInGroup(user, group.id, 'takePart');
  const seesContact = isMember || livesIn(user, group.regionId);
  const picture = trustedMediaUrl(group.portraitImageUrl);
  const secondAction = servesThePublic(group.kind)
    ? !isMember && <JoinBar quiet group={group} />
    : group.contactUserId !== user.id && <MessageButton variant="secondary" groupId={group.id} />;
  return (
    <ScrollBody>
      <Vacancy group={group} />
      {CONTACT_FIELDS.some((field) => group[field]) && (
        <Card>
          <ContactDetails {...group} />
        </Card>
      )}
      <Card>
        {picture && <PictureGrid uris={[picture]} label={group.name} />}
        <Row wrap>
          <StatusPill {...GROUP_LOOKS[group.kind]} label={t(`groups.kinds.${group.kind}`)} />
          {group.officialFor && <Seal />}
        </Row>
        {group.description !== '' && <LinkedText text={group.description} />}
        <Column gap="xs">
          <Fact icon="location-outline" text={group.municipalityName} />
          <Fact
            icon="people-outline"
            text={t('groups.memberCount', { count: group.memberCount })}
          />
          {!isFrozen(group) && (
            <Fact icon="enter-outline" text={t(`groups.joinModeHints.${group.joinMode}`)} />
          )}
        </Column>
      </Card>
      {group.websiteUrl && <WebsiteLink url={group.websiteUrl} />}
      {seesContact && (group.contactUserId || group.contactHasLeft) && (
        <ContactPerson userId={group.contactUserId} />
      )}
      {seesContact && secondAction}
      {isMember && <LeaveButton group={group} />}
    </ScrollBody>
  );
}

function WebsiteLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuCard>
      <MenuRow
        icon="globe-outline"
        tone="info"
        label={t('groups.page.website')}
        hint={url}
        onPress={() => openWebsite(url)}
      />
    </MenuCard>
  );
}
