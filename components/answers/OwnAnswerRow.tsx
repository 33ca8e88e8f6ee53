import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { TextSheet } from '@/components/forms/TextSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { isAskedTo } from '@/domain/events/agenda';
import { mayBringOthers } from '@/domain/events/answer';
import { reason } from '@/domain/events/calls';
import { EVENT_LIMITS } from '@/domain/events/event';
import { useAccount } from '@/hooks/account/useAccount';
import type { AnswerProps } from '@/hooks/events/useAttendance';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { ownAttendanceSource } from '@/lib/api/attendance';
import { answerEvent } from '@/lib/api/events';
import { partyText } from '@/lib/i18n/answers';

const reasonForm = z.object({ reason });

/** What the reader can add to their answer: who comes with them, or why they do not come. */
export function OwnAnswerRow({ post, of }: AnswerProps): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  if (of.hasDeclined)
    return isAskedTo(user, post) && !of.isSending ? <ReasonRow postId={post.id} /> : null;
  if (of.state === 'declined' || !mayBringOthers(user, post.event)) return null;
  return (
    <MenuRow
      icon="happy-outline"
      tone="success"
      label={t('answers.yourParty')}
      hint={partyText(user, of.party)}
      onPress={of.accept}
    />
  );
}

function ReasonRow({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [isOpen, setOpen] = useState(false);
  const given = useLiveDocument(ownAttendanceSource(postId, user.id)).data?.reason ?? '';
  return (
    <>
      <MenuRow
        icon="chatbox-ellipses-outline"
        tone="neutral"
        label={t(given ? 'answers.reason' : 'answers.giveReason')}
        hint={given || t('answers.reasonHint')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <TextSheet
          title={t('answers.giveReason')}
          label={t('answers.reason')}
          hint={t('answers.reasonHint')}
          limit={EVENT_LIMITS.reason}
          schema={reasonForm}
          value={given}
          onSave={(typed) => answerEvent({ postId, going: false, reason: typed })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
