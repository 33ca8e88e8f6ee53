import { useEffect, useMemo, useState } from 'react';
import { isRefusal } from '@/domain/refusal';
import { useNetwork } from '@/lib/device/network';
import type { LiveDocument } from './useLiveDocument';

type Answer<Data> = Pick<LiveDocument<Data>, 'data' | 'status'>;

/** One answer of the server, in the shape of a document. It is never cached, and a new `ask` asks again. */
export function useRequest<Data>(ask: () => Promise<Data>): LiveDocument<Data> {
  const [tries, setTries] = useState(0);
  const online = useNetwork((network) => network.online);
  const question = useMemo(() => ({ ask, tries }), [ask, tries]);
  const [answer, setAnswer] = useState<Answer<Data> & { question: object; online: boolean }>();
  // A change of the connection repeats only what has failed, so no screen loses what it shows.
  const isSettled =
    answer?.question === question && (answer.status === 'live' || answer.online === online);

  useEffect(() => {
    if (isSettled) return undefined;
    let isCurrent = true;
    const settle = (status: Answer<Data>['status'], data?: Data): void => {
      if (isCurrent) setAnswer({ question, online, status, data });
    };
    question.ask().then(
      (data) => settle('live', data),
      (error) => settle(isRefusal(error, 'notFound') ? 'denied' : 'reconnecting'),
    );
    return () => {
      isCurrent = false;
    };
  }, [question, online, isSettled]);

  const { data, status = 'loading' } = isSettled ? answer : {};
  return { data, status, known: data !== undefined, refresh: () => setTries((count) => count + 1) };
}
