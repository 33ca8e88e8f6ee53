import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DependantSheet } from '@/components/family/DependantSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { enrolledWith } from '@/domain/accounts/dependants';
import type { Dependant } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { newId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';

export default function FamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { groupId = '' } = useLocalSearchParams<{ groupId?: string }>();
  const [edited, setEdited] = useState<Dependant>();
  const dependants = (user.dependants ?? []).map((one) => enrolledWith(user, one));

  const add = (): void =>
    setEdited(enrolledWith(user, { id: newId(), firstName: '', groupIds: [groupId], teamIds: [] }));
  const enrolmentsOf = ({ groupIds, teamIds }: Dependant): string =>
    dotted(
      ...groupIds.map((id) => user.groups[id]?.name),
      ...teamIds.map((id) => user.teams?.[id]?.name),
    );

  return (
    <Screen
      title={t('family.title')}
      onBack={goBack}
      footer={<Button icon="add" label={t('family.add')} onPress={add} />}
    >
      <ScrollBody>
        {dependants.length === 0 ? (
          <EmptyState
            icon="happy-outline"
            title={t('family.empty')}
            hint={t('family.explanation')}
          />
        ) : (
          <>
            <MenuCard>
              {dependants.map((dependant) => (
                <ListRow
                  key={dependant.id}
                  leading={<Avatar name={dependant.firstName} size={44} />}
                  title={dependant.firstName}
                  subtitle={enrolmentsOf(dependant) || t('family.noGroups')}
                  trailing={<Icon name="chevron-forward" size={18} tone="quiet" />}
                  onPress={() => setEdited(dependant)}
                />
              ))}
            </MenuCard>
            <Text variant="small" tone="quiet">
              {t('family.explanation')}
            </Text>
          </>
        )}
      </ScrollBody>
      {edited && <DependantSheet dependant={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
