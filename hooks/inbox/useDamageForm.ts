import { zodResolver } from '@hookform/resolvers/zod';
import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { damageForm } from '@/domain/chat/calls';
import type { DamageForm } from '@/domain/chat/enquiry';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import type { ServerForm } from '@/hooks/forms/useServerForm';
import { useGallery, type Gallery } from '@/hooks/pictures/useGallery';
import { showFailure } from '@/lib/failures';
import { newId } from '@/lib/ids';
import { damageOutbox, type DamageReport } from '@/lib/outboxes/damageReports';
import { askForNotifications } from '@/lib/push';
import type { Writing } from '@/lib/sync/draft';

function startReport(groupId: string): Writing<DamageReport> {
  const blank = { id: newId(), content: { groupId, what: '', where: '' }, pictures: [] };
  return damageOutbox.beingTyped((report) => report.groupId === groupId) ?? blank;
}

function keep(writing: Writing<DamageReport>): void {
  const { id, content, pictures } = writing;
  if (!content.what && !content.where && pictures.length === 0) return damageOutbox.discard(id);
  const stored = damageOutbox.find(id);
  const isChanged = !dequal(stored, { ...stored, ...writing });
  if (isChanged) damageOutbox.keepUnfinished(writing).catch(showFailure);
}

/** A damage report is a draft from its first letter, and waits in the outbox where there is no signal. */
export function useDamageForm(
  groupId: string,
  onSubmitted: (draftId: string) => void,
): Omit<ServerForm<DamageForm>, 'focus'> & { gallery: Gallery } {
  const [start] = useState(() => startReport(groupId));
  const { id } = start;
  const [pictures, setPictures] = useState(start.pictures);
  const gallery = useGallery(start, setPictures, 1);
  const { busy, unlessBusy } = useOneAtATime();
  const { control, handleSubmit } = useForm<DamageForm>({
    defaultValues: start.content,
    resolver: zodResolver(damageForm),
  });
  const submit = handleSubmit(async (fields) => {
    await damageOutbox.submit({ id, content: { ...fields, groupId }, pictures });
    askForNotifications();
    onSubmitted(id);
  });

  const [what, where] = useWatch({ control, name: ['what', 'where'] });
  useEffect(
    () => keep({ id, content: { groupId, what, where }, pictures }),
    [id, groupId, what, where, pictures],
  );
  useEffect(() => damageOutbox.putBack, []);
  return { control, gallery, busy, submit: () => unlessBusy(submit).catch(showFailure) };
}
