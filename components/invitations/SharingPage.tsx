import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/Column';
import { QrCode } from '@/components/ui/QrCode';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { JOIN_MODES, type Group } from '@/domain/groups/group';
import { formatCode } from '@/domain/groups/invitation';
import { useInvitation } from '@/hooks/groups/useInvitation';
import { formatMoment } from '@/lib/i18n/dates';
import { goBack } from '@/lib/navigation';
import { copyText, share } from '@/lib/share';

/** A group's invitation, for an admin to pass on or to hold up to a room. */
export function SharingPage({ group: { id, name } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { invitation, loading, setJoinMode, replace } = useInvitation(id);
  if (!invitation) return <PendingScreen title={t('invitations.title')} of={loading} />;

  const { url, endsAt, joinMode } = invitation;
  const code = formatCode(invitation.code);
  const send = (): void => share(t('invitations.message', { name, code, url }));

  return (
    <Screen
      title={t('invitations.title')}
      subtitle={name}
      onBack={goBack}
      footer={<Button icon="share-outline" label={t('invitations.share')} onPress={send} />}
    >
      <ScrollBody>
        <Text tone="quiet">{t('invitations.intro')}</Text>
        <Card>
          <Column centered gap="xs">
            <QrCode text={url} label={t('invitations.qrCode')} />
            <Text variant="title" selectable>
              {code}
            </Text>
            <Text variant="small" tone="quiet" centered>
              {t('invitations.validUntil', { moment: formatMoment(endsAt, 'dayAndTime') })}
            </Text>
          </Column>
          <Button
            compact
            variant="secondary"
            icon="copy-outline"
            label={t('invitations.copy')}
            onPress={() => copyText(url)}
          />
        </Card>
        <ChoiceChips
          label={t('invitations.mode')}
          options={JOIN_MODES.map((value) => ({ value, label: t(`invitations.modes.${value}`) }))}
          value={joinMode}
          onChange={setJoinMode.run}
        />
        <Button
          variant="danger"
          label={t('invitations.replace')}
          busy={replace.busy}
          onPress={replace.run}
        />
      </ScrollBody>
    </Screen>
  );
}
