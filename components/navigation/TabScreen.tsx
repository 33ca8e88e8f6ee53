import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatsButton } from '@/components/chat/ChatsButton';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { LostNumberNotice } from '@/components/settings/LostNumberNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { homeLabel } from '@/lib/i18n/names';

type Props = PropsWithChildren<{ title: string; wide?: boolean }>;

/** The frame that every tab shares. In a wide window the side bar has its buttons. */
export function TabScreen({ title, wide, children }: Props): ReactElement {
  const { user, region } = useAccount();
  const hasSideBar = useIsWide();
  const subtitle = dotted(homeLabel(region, user.homeMunicipalityId), region.name);
  return (
    <Screen
      large
      wide={wide}
      title={title}
      subtitle={subtitle}
      actions={
        !hasSideBar && (
          <>
            <SearchButton />
            <NotificationBell />
            <ChatsButton />
          </>
        )
      }
    >
      <SuspensionNotice />
      <LostNumberNotice />
      {children}
    </Screen>
  );
}

function SearchButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="search-outline"
      label={t('search.title')}
      onPress={() => router.navigate('/search')}
    />
  );
}
