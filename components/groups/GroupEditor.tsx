import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import type { Group } from '@/domain/groups/group';
import { useGroupForm } from '@/hooks/groups/useGroupForm';
import { goBack } from '@/lib/navigation';
import { GroupFields } from './GroupFields';
import { PortraitPictureField } from './PortraitPictureField';

interface Props {
  /** Left out to found one. */
  group?: Group;
  onSaved: (groupId: string) => void;
}

export function GroupEditor({ group, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, picture, setPicture, submit, busy } = useGroupForm(group, onSaved);
  const label = t(group ? 'groups.save' : 'groupAdmin.form.create');
  return (
    <Screen
      title={t(group ? 'groupAdmin.form.edit' : 'groupAdmin.form.found')}
      onBack={goBack}
      footer={<Button label={label} busy={busy} onPress={submit} />}
    >
      <SuspensionNotice />
      <ScrollBody>
        {!group && <Text tone="quiet">{t('groupAdmin.form.foundHint')}</Text>}
        <GroupFields control={control} />
        <PortraitPictureField uri={picture} onChange={setPicture} />
      </ScrollBody>
    </Screen>
  );
}
