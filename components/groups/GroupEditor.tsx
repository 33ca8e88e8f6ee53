import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VersionChoice } from '@/components/forms/VersionChoice';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { servesThePublic, type Group } from '@/domain/groups/group';
import { mergedPortrait } from '@/domain/groups/portrait';
import { useGroupForm } from '@/hooks/groups/useGroupForm';
import { goBack } from '@/lib/navigation';
import { ContactFields } from './ContactFields';
import { describePortraitField } from './describeField';
import { GroupFields } from './GroupFields';
import { PortraitPictureField } from './PortraitPictureField';

interface Props {
  /** Left out to found one. */
  group?: Group;
  onSaved: (groupId: string) => void;
}

export function GroupEditor({ group, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, picture, setPicture, conflict, submit, busy } = useGroupForm(group, onSaved);
  const kind = useWatch({ control, name: 'kind' });
  if (conflict) {
    return (
      <VersionChoice
        {...conflict}
        mergeVersions={mergedPortrait}
        describeField={describePortraitField}
      />
    );
  }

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
        {(group || servesThePublic(kind)) && <ContactFields control={control} />}
        <PortraitPictureField uri={picture} onChange={setPicture} />
      </ScrollBody>
    </Screen>
  );
}
