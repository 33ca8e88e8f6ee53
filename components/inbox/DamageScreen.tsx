import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureFields } from '@/components/composer/PictureFields';
import { FormText } from '@/components/forms/FormText';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { ENQUIRY_LIMITS } from '@/domain/chat/enquiry';
import { threadLink } from '@/domain/chat/thread';
import type { Group } from '@/domain/groups/group';
import { useDamageForm } from '@/hooks/inbox/useDamageForm';
import { useSubmittedDrafts } from '@/hooks/posts/useDrafts';
import { goBack } from '@/lib/navigation';
import { damageOutbox, useArrivedReports } from '@/lib/outboxes/damageReports';
import { DamageDrafts } from './DamageDrafts';

/** The form, then the report on its way, and once that has arrived its thread. */
export function DamageScreen({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const [submittedId, setSubmittedId] = useState('');
  const isOnItsWay = useSubmittedDrafts(damageOutbox).some(({ id }) => id === submittedId);
  const threadId = useArrivedReports((arrived) => arrived[submittedId]);
  if (threadId) return <Redirect href={threadLink(threadId)} />;
  if (!isOnItsWay) return <Form group={group} onSubmitted={setSubmittedId} />;
  return (
    <Screen title={t('inbox.damage.title')} subtitle={group.name} onBack={goBack}>
      <ScrollBody>
        <DamageDrafts />
      </ScrollBody>
    </Screen>
  );
}

interface FormProps {
  group: Group;
  onSubmitted: (draftId: string) => void;
}

function Form({ group, onSubmitted }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { control, gallery, submit, busy } = useDamageForm(group.id, onSubmitted);
  return (
    <Screen
      title={t('inbox.damage.title')}
      subtitle={group.name}
      onBack={goBack}
      footer={<Button icon="send" label={t('inbox.damage.send')} busy={busy} onPress={submit} />}
    >
      <SuspensionNotice />
      <ScrollBody>
        <Fact icon="call-outline" tone="danger" text={t('inbox.damage.urgent')} />
        <FormText
          multiline
          control={control}
          name="what"
          label={t('inbox.damage.what')}
          hint={t('inbox.damage.whatHint')}
          limit={ENQUIRY_LIMITS.what}
        />
        <FormText
          control={control}
          name="where"
          label={t('inbox.damage.where')}
          hint={t('inbox.damage.whereHint')}
          limit={ENQUIRY_LIMITS.where}
        />
        <PictureFields {...gallery} hint={t('inbox.damage.photoHint')} />
        <Fact icon="lock-closed-outline" text={t('inbox.damage.readers', { name: group.name })} />
      </ScrollBody>
    </Screen>
  );
}
