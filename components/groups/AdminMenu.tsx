import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import type { Group } from '@/domain/groups/group';

import { Newcomers } from './Newcomers';

export function AdminMenu({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Newcomers group={group} />
      <MenuCard>
        <MenuRow
          icon="people-outline"
          label={t('groupAdmin.members')}
          hint={t('groups.memberCount', { count: group.memberCount })}
          onPress={() => router.navigate(`/group/${group.id}/members`)}
        />
        <MenuRow
          icon="grid-outline"
          tone="warm"
          label={t('tables.title')}
          hint={t('tables.hint')}
          onPress={() => router.navigate(`/group/${group.id}/lists`)}
        />
        <MenuRow
          icon="person-remove-outline"
          tone="neutral"
          label={t('groupAdmin.removed.title')}
          onPress={() => router.navigate(`/group/${group.id}/removed`)}
        />
      </MenuCard>
      <MenuCard>
        <MenuRow
          icon="image-outline"
          tone="info"
          label={t('groupAdmin.form.edit')}
          hint={t('groupAdmin.form.editHint')}
          onPress={() => router.navigate(`/group/${group.id}/edit`)}
        />
        <MenuRow
          icon="id-card-outline"
          tone="success"
          label={t('groups.contact.title')}
          hint={group.contactUserId ? undefined : t('groups.contact.none')}
          onPress={() => router.navigate(`/group/${group.id}/contact`)}
        />
        <MenuRow
          icon="download-outline"
          tone="pink"
          label={t('calendarImport.title')}
          hint={t('calendarImport.intro')}
          onPress={() => router.navigate(`/group/${group.id}/import`)}
        />
        <MenuRow
          icon="globe-outline"
          tone="teal"
          label={t('website.title')}
          hint={t('website.hint')}
          onPress={() => router.navigate(`/group/${group.id}/website`)}
        />
      </MenuCard>
    </>
  );
}
