import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatsButton } from '@/components/chat/ChatsButton';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { LostNumberNotice } from '@/components/settings/LostNumberNotice';
import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { Action } from '@/constants/ui';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { homeLabel } from '@/lib/i18n/names';

type Props = PropsWithChildren<{ title: string; wide?: boolean; add?: Action }>;

/** Every tab's frame. In a wide window the side bar has its buttons, and `add` takes their place. */
export function TabScreen({ title, wide, add, children }: Props): ReactElement {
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
        hasSideBar ? (
          add && <Button compact icon="add" {...add} />
        ) : (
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
      {add && !hasSideBar && <AddButton {...add} />}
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
