import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useDrafts } from '@/hooks/posts/useDrafts';
import { useSpoken } from '@/hooks/ui/useSpoken';
import { refusalText } from '@/lib/failures';
import { confirm } from '@/lib/stores/dialog';
import type { Draft } from '@/lib/sync/draft';
import type { Outbox } from '@/lib/sync/outbox';

const TONES = {
  unfinished: 'neutral',
  sending: 'info',
  waiting: 'warm',
  refused: 'danger',
} as const;

export interface DraftStatusProps<Content> {
  draft: Draft<Content>;
  outbox: Outbox<Content>;
  onOpen: () => void;
}

/** Where a draft stands, and what its author can do about it. */
export function DraftStatus<Content>({
  draft,
  outbox,
  onOpen,
}: DraftStatusProps<Content>): ReactElement {
  const { t } = useTranslation();
  const { stalled } = useDrafts(outbox);
  const state = draft.state === 'waiting' && !stalled ? 'sending' : draft.state;
  useSpoken((state === 'sending' || state === 'waiting') && t(`drafts.${state}`));

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: t('drafts.discardQuestion'),
      message: t('drafts.discardWarning'),
      confirmLabel: t('drafts.discard'),
      destructive: true,
    });
    if (isSure) outbox.discard(draft.id);
  }

  return (
    <Column gap="sm">
      <Row wrap role="status">
        <StatusPill tone={TONES[state]} label={t(`drafts.${state}`)} />
        {draft.refusal && (
          <Text variant="small" tone="danger">
            {refusalText(draft.refusal)}
          </Text>
        )}
      </Row>
      {state !== 'sending' && (
        <Row wrap>
          {state === 'refused' && (
            <Button compact label={t('kit.retry')} onPress={() => outbox.retry(draft.id)} />
          )}
          <Button compact variant="secondary" label={t('drafts.open')} onPress={onOpen} />
          <Button compact variant="quiet" label={t('drafts.discard')} onPress={discard} />
        </Row>
      )}
    </Column>
  );
}
