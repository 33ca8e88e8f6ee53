import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { isFrozen, type Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { services } from '@/lib/services';

/** Tells those who can do something about it that the owner or the contact person is gone. */
export function Vacancy({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();

  if (isFrozen(group) && mayInGroup(user, group.id, 'takePart')) {
    const whomToAsk = t('settings.name.ask', { ...services().operator });
    const hint = `${t('groups.frozen.hint')} ${whomToAsk}`;
    return <Banner tone="warm" icon="key-outline" title={t('groups.frozen.title')} hint={hint} />;
  }
  if (group.contactHasLeft && mayInGroup(user, group.id, 'administer')) {
    const onPress = (): void => router.navigate(`/group/${group.id}/contact`);
    return (
      <Banner
        tone="warm"
        icon="id-card-outline"
        title={t('groups.contact.needed')}
        action={{ label: t('groups.chooseSomeone'), onPress }}
      />
    );
  }
  return null;
}
