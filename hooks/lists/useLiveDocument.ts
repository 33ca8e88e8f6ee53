import { holdList, peekRow } from '@/lib/sync/lists';
import type { Identified, Source } from '@/lib/sync/source';
import { useKeepIfEqual, useLiveList, type Loading } from './useLiveList';

export interface LiveDocument<Data> extends Loading {
  /** Undefined until it is `known`, and when it is missing or not for this person. */
  data: Data | undefined;
}

export function useLiveDocument<Data extends Identified>(
  source: Source<Data>,
  hold = holdList,
): LiveDocument<Data> {
  const { rows, status, known, refresh } = useLiveList(source, hold);
  const hasAnswer = status === 'live' || status === 'denied';
  const keepIfEqual = useKeepIfEqual<Data | undefined>();
  const data = keepIfEqual(hasAnswer ? rows[0] : peekRow(source));
  return { data, status, known: known || data !== undefined, refresh };
}
