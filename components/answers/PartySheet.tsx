import { useEffect, type ReactElement } from 'react';
import { lazyComponent } from '@/components/ui/lazyComponent';
import { askWhoIsComing, usePartyQuestion } from '@/lib/stores/partyQuestion';

const PartyForm = lazyComponent(async () => (await import('./PartyForm')).PartyForm);

/** What Accept opens for someone who can bring others. */
export function PartySheet(): ReactElement | null {
  const post = usePartyQuestion((question) => question.post);
  // The next account on this phone must not meet this one's question.
  useEffect(() => close, []);
  return post && <PartyForm key={post.id} post={post} onClose={close} />;
}

const close = (): void => askWhoIsComing(null);
