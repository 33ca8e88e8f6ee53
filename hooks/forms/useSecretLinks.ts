import { useState } from 'react';
import { useAction } from '@/hooks/actions/useAction';
import { confirm, type Question } from '@/lib/stores/dialog';

interface SecretLinks<Links> {
  links: Links | undefined;
  busy: boolean;
  show: () => void;
  replace: () => void;
}

/** Addresses that hold a feed key: fetched on request, and replaced after a question. */
export function useSecretLinks<Links>(
  fetchLinks: (rotate: boolean) => Promise<Links>,
  question: Question,
): SecretLinks<Links> {
  const [links, setLinks] = useState<Links>();
  const { run, busy } = useAction((rotate: boolean) => fetchLinks(rotate).then(setLinks));

  async function replace(): Promise<void> {
    if (await confirm({ ...question, destructive: true })) await run(true);
  }
  return { links, busy, show: () => run(false), replace };
}
