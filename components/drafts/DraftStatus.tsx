import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useDrafts } from '@/hooks/posts/useDrafts';
import { useSpoken } from '@/hooks/ui/useSpoken';
import { useNetwork } from '@/lib/device/network';
import { refusalText } from '@/lib/failures';
import { copyText } from '@/lib/share';
import { mayDiscardDraft } from '@/lib/stores/dialog';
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
  /** Left out once the draft's post or chat is gone. Its text can then only be copied. */
  onOpen?: () => void;
  text?: string;
}

/** Where a draft stands, and what its author can do about it. */
export function DraftStatus<Content>({
  draft,
  outbox,
  onOpen,
  text,
}: DraftStatusProps<Content>): ReactElement {
  const { t } = useTranslation();
  const { stalled } = useDrafts(outbox);
  const online = useNetwork((network) => network.online);
  const state = draft.state === 'waiting' && !stalled && !draft.refusal ? 'sending' : draft.state;
  // Sending it again cannot help: opening it leads to the choice between the versions.
  const needsChoice = draft.refusal === 'editConflict';
  const mayRetry = (state === 'refused' && !needsChoice) || (state === 'waiting' && online);
  useSpoken((state === 'sending' || state === 'waiting') && t(`drafts.${state}`));

  async function discard(): Promise<void> {
    if (await mayDiscardDraft()) outbox.discard(draft.id);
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
          {onOpen && mayRetry && (
            <Button compact label={t('kit.retry')} onPress={() => outbox.retry(draft.id)} />
          )}
          {onOpen && (
            <Button
              compact
              variant={needsChoice ? 'primary' : 'secondary'}
              label={t(needsChoice ? 'edits.compare' : 'drafts.open')}
              onPress={onOpen}
            />
          )}
          {!onOpen && !!text && (
            <Button
              compact
              variant="secondary"
              label={t('drafts.copy')}
              onPress={() => copyText(text)}
            />
          )}
          <Button compact variant="quiet" label={t('drafts.discard')} onPress={discard} />
        </Row>
      )}
    </Column>
  );
}
