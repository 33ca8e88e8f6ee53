import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { municipalityOf } from '@/domain/accounts/user';
import type { GroupInput } from '@/domain/groups/calls';
import {
  blankGroupForm,
  groupForm,
  groupFormOf,
  groupInputOf,
  type GroupForm,
} from '@/domain/groups/form';
import type { Group } from '@/domain/groups/group';
import type { Versions } from '@/domain/merge';
import { isRefusal } from '@/domain/refusal';
import { useAccount } from '@/hooks/account/useAccount';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useServerForm, type ServerForm } from '@/hooks/forms/useServerForm';
import { saveGroup } from '@/lib/api/groups';
import { uploadPicture } from '@/lib/api/uploads';
import { attempt } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { trustedMediaUrl } from '@/lib/media';

/** Another admin has changed the same fields meanwhile. */
interface Conflict {
  versions: Versions<GroupInput>;
  onChoose: (merged: GroupInput) => void;
  onBack: () => void;
  busy: boolean;
}

interface GroupFormState extends ServerForm<GroupForm> {
  /** In the media store, or still on the device. */
  picture: string | undefined;
  setPicture: (uri: string | undefined) => void;
  conflict: Conflict | undefined;
}

export function useGroupForm(
  group: Group | undefined,
  onSaved: (groupId: string) => void,
): GroupFormState {
  const { user } = useAccount();
  // Made once, so that a second try after a lost reply founds no second group.
  const [id] = useState(() => group?.id ?? newId());
  const stored = group && groupInputOf(group);
  const [base] = useState(stored);
  const [refused, setRefused] = useState<GroupInput>();
  const { busy, unlessBusy } = useOneAtATime();
  const firstPicture = trustedMediaUrl(base?.portraitImageUrl);
  const [picture, setPicture] = useState(firstPicture);

  async function save(fields: GroupForm): Promise<void> {
    const url = picture && (trustedMediaUrl(picture) ?? (await uploadPicture(picture, user.id)));
    setPicture(url);
    const contactUserId = base ? base.contactUserId : user.id;
    const edited = { ...fields, id, contactUserId, portraitImageUrl: url };
    await send(edited, base).catch((error: unknown) => {
      if (!isRefusal(error, 'editConflict')) throw error;
      setRefused(edited);
    });
  }

  async function send(edited: GroupInput, seen: GroupInput | undefined): Promise<void> {
    await saveGroup({ ...edited, base: seen });
    guard.lift();
    onSaved(id);
  }

  const start = group ? groupFormOf(group) : blankGroupForm(municipalityOf(user));
  const form = useServerForm(groupForm, start, save);
  const { isDirty } = useFormState({ control: form.control });
  const guard = useLeaveGuard(isDirty || picture !== firstPicture);
  const versions = base && stored && refused && { base, stored, edited: refused };
  return {
    ...form,
    picture,
    setPicture,
    conflict: versions && {
      versions,
      onChoose: (merged) => unlessBusy(() => attempt(() => send(merged, stored))),
      onBack: () => setRefused(undefined),
      busy,
    },
  };
}
