import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { Group } from '@/domain/groups/group';
import { groupInputOf } from '@/domain/groups/form';
import { saveGroup } from '@/lib/api/groups';

import { MemberList } from './MemberList';
import { MemberSwitch } from './MemberSwitch';

export function ContactChoice({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberList
      groupId={group.id}
      header={<Text tone="quiet">{t('groups.contact.hint')}</Text>}
      renderMember={(member) => (
        <MemberSwitch
          member={member}
          subject="contact"
          isOn={member.userId === group.contactUserId}
          save={(isOn) =>
            saveGroup({ ...groupInputOf(group), contactUserId: isOn ? member.userId : null })
          }
        />
      )}
    />
  );
}
