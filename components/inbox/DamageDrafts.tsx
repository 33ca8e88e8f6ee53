import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftCard } from '@/components/drafts/DraftCard';
import { damageLink, damageText } from '@/domain/chat/enquiry';
import { useDrafts } from '@/hooks/posts/useDrafts';
import { damageOutbox } from '@/lib/outboxes/damageReports';

/** The damage reports that have not arrived yet. */
export function DamageDrafts(): ReactElement[] {
  const { t } = useTranslation();
  return useDrafts(damageOutbox).drafts.map((draft) => (
    <DraftCard
      key={draft.id}
      title={t('inbox.topics.damage')}
      text={damageText(draft.content)}
      draft={draft}
      outbox={damageOutbox}
      onOpen={() => {
        damageOutbox.reopen(draft.id);
        router.navigate(damageLink(draft.content.groupId));
      }}
    />
  ));
}
