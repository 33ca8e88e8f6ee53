import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNote } from '@/components/lists/ConnectionNote';
import { DeviceRow } from '@/components/settings/DeviceRow';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { FIRST_SESSION, sessionsOf } from '@/domain/accounts/sessions';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { userSource } from '@/lib/api/accounts';
import { goBack } from '@/lib/navigation';
import { signOthersOut } from '@/lib/session/session';
import { showToast } from '@/lib/stores/toast';

export default function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, sessionId = FIRST_SESSION } = useAccount();
  const connection = useLiveDocument(userSource(user.id));
  const own = user.sessions[sessionId];
  const others = sessionsOf(user).filter(([id]) => id !== sessionId);
  const signOut = useAction(
    () => signOthersOut().then(() => showToast(t('account.devices.done'), 'success')),
    {
      title: t('account.devices.question'),
      message: t('account.devices.warning'),
      confirmLabel: t('account.devices.confirm'),
      destructive: true,
    },
  );

  return (
    <Screen title={t('account.devices.title')} onBack={goBack}>
      <ConnectionNote of={connection} />
      <ScrollBody>
        <SectionTitle>{t('account.devices.this')}</SectionTitle>
        <MenuCard>{own && <DeviceRow session={own} isThisDevice />}</MenuCard>

        <SectionTitle>{t('account.devices.others')}</SectionTitle>
        {others.length === 0 ? (
          <Text tone="quiet">{t('account.devices.none')}</Text>
        ) : (
          <>
            <MenuCard>
              {others.map(([id, session]) => (
                <DeviceRow key={id} session={session} />
              ))}
            </MenuCard>
            <Text tone="quiet">{t('account.devices.hint')}</Text>
            <Button
              variant="danger"
              icon="log-out-outline"
              label={t('account.devices.signOut')}
              busy={signOut.busy}
              onPress={signOut.run}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
