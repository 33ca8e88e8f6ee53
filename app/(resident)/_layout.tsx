import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { PartySheet } from '@/components/answers/PartySheet';
import { PlainStack } from '@/components/navigation/PlainStack';
import { UnreadTitle } from '@/components/navigation/UnreadTitle';
import { UpdateScreen } from '@/components/navigation/UpdateScreen';
import { WideFrame } from '@/components/navigation/WideFrame';
import { isGuest } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { usePush } from '@/hooks/notifications/usePush';
import { openWaitingLink } from '@/lib/session/waitingLink';
import { useSession } from '@/lib/stores/session';

export const unstable_settings = { anchor: '(tabs)' };

const NOT_FOR_GUESTS = ['groups', 'group/new', 'neighbours', 'region', 'waste', 'watches'];

export default function ResidentLayout(): ReactElement {
  const needsUpdate = useSession((session) => session.needsUpdate);
  return needsUpdate ? <UpdateScreen /> : <ResidentScreens />;
}

function ResidentScreens(): ReactElement {
  useEffect(openWaitingLink, []);
  const { user } = useAccount();
  return (
    <WideFrame>
      <PlainStack>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={!isGuest(user)}>
          {NOT_FOR_GUESTS.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </PlainStack>
      <PartySheet />
      <UnreadTitle />
      <PushListener />
    </WideFrame>
  );
}

/** It follows the address, which in the layout itself would redraw every screen's frame. */
function PushListener(): null {
  usePush();
  return null;
}
