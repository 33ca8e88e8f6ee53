import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WatchRow } from '@/components/market/WatchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuCard } from '@/components/ui/MenuCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { watchKey } from '@/domain/market/watch';
import { useAccount } from '@/hooks/account/useAccount';
import { goBack } from '@/lib/navigation';

export default function WatchesScreen(): ReactElement {
  const { t } = useTranslation();
  const { watches = [] } = useAccount().user;
  return (
    <Screen title={t('watches.title')} onBack={goBack}>
      <ScrollBody>
        {watches.length === 0 ? (
          <EmptyState
            icon="notifications-outline"
            title={t('watches.empty')}
            hint={t('watches.emptyHint')}
          />
        ) : (
          <>
            <Text tone="quiet">{t('watches.purpose')}</Text>
            <MenuCard>
              {watches.map((watch) => (
                <WatchRow key={watchKey(watch)} watch={watch} />
              ))}
            </MenuCard>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
