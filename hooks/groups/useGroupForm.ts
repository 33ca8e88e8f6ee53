import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { blankGroupForm, groupForm, groupFormOf, type GroupForm } from '@/domain/groups/form';
import type { Group } from '@/domain/groups/group';
import { useAccount } from '@/hooks/account/useAccount';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useServerForm, type ServerForm } from '@/hooks/forms/useServerForm';
import { saveGroup } from '@/lib/api/groups';
import { uploadPicture } from '@/lib/api/uploads';
import { newId } from '@/lib/ids';
import { storePicture } from '@/lib/media';

interface GroupFormState extends ServerForm<GroupForm> {
  /** In the media store, or still on the device. */
  picture: string | undefined;
  setPicture: (uri: string | undefined) => void;
}

export function useGroupForm(
  group: Group | undefined,
  onSaved: (groupId: string) => void,
): GroupFormState {
  const { user } = useAccount();
  // Made once, so that a second try after a lost reply founds no second group.
  const [id] = useState(() => group?.id ?? newId());
  const storedPicture = storePicture(group?.portraitImageUrl);
  const [picture, setPicture] = useState(storedPicture);

  async function save(fields: GroupForm): Promise<void> {
    const url = picture && (storePicture(picture) ?? (await uploadPicture(picture, user.id)));
    setPicture(url);
    const contactUserId = group ? group.contactUserId : user.id;
    await saveGroup({ ...fields, id, contactUserId, portraitImageUrl: url });
    guard.lift();
    onSaved(id);
  }

  const start = group ? groupFormOf(group) : blankGroupForm(user.homeMunicipalityId);
  const form = useServerForm(groupForm, start, save);
  const { isDirty } = useFormState({ control: form.control });
  const guard = useLeaveGuard(isDirty || picture !== storedPicture);
  return { ...form, picture, setPicture };
}
