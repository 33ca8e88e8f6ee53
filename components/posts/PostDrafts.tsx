import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DraftStatus } from '@/components/drafts/DraftStatus';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SECTION_OF, type PostType, type Section } from '@/domain/posts/post';
import { useDrafts } from '@/hooks/useDrafts';
import { openComposer } from '@/lib/navigation';
import { postOutbox } from '@/lib/outboxes/posts';

/** What the person has written for a section and is not published yet. */
export function PostDrafts({
  section,
  type,
}: {
  section: Section;
  type?: PostType;
}): ReactElement[] {
  const { t } = useTranslation();
  const { drafts } = useDrafts(postOutbox);
  return drafts
    .filter(
      ({ content }) => SECTION_OF[content.type] === section && (!type || content.type === type),
    )
    .map((draft) => (
      <Card key={draft.id} edge="warm" style={styles.draft}>
        <Text variant="strong" numberOfLines={2}>
          {draft.content.title.trim() || t('drafts.untitled')}
        </Text>
        <DraftStatus
          draft={draft}
          outbox={postOutbox}
          onOpen={() => openComposer({ draftId: draft.id })}
        />
      </Card>
    ));
}

const styles = StyleSheet.create({ draft: { marginVertical: 6 } });
