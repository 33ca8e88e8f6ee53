import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { hasSomeone, type Party } from '@/domain/events/answer';
import type { AnswerInput } from '@/domain/events/calls';
import { useAction } from '@/hooks/actions/useAction';

export type Reply = Omit<AnswerInput, 'postId'>;

interface Props {
  party: Party;
  acceptLabel: string;
  declineLabel: string;
  send: (reply: Reply) => Promise<void>;
}

/** Accepts for the party or declines, and waits for the server. */
export function AnswerButtons({ party, acceptLabel, declineLabel, send }: Props): ReactElement {
  const accepting = useAction(() => send({ ...party, going: true }));
  const declining = useAction(() => send({ going: false }));
  return (
    <>
      <Button
        label={acceptLabel}
        busy={accepting.busy}
        disabled={declining.busy || !hasSomeone(party)}
        onPress={accepting.run}
      />
      <Button
        variant="secondary"
        label={declineLabel}
        busy={declining.busy}
        disabled={accepting.busy}
        onPress={declining.run}
      />
    </>
  );
}
