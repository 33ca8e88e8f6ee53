import { useEffect, useState } from 'react';

import { DEV_PROJECT } from '@/dev/ports';
import { SERVER_LOCATION } from '@/domain/deployment';

import type { DevMachine } from '../machine';

const PAUSE_MS = 1500;

interface SentCode {
  to: string;
  code: string;
}

async function fetchNewestCode({ host, ports }: DevMachine): Promise<SentCode | null> {
  const inbox = `http://${host}:${ports.functions}/${DEV_PROJECT}/${SERVER_LOCATION}/devInbox`;
  const [sms] = (await (await fetch(inbox)).json()) as { to: string; message: string }[];
  const code = sms?.message.match(/\d{6}/)?.[0];
  return sms && code ? { to: sms.to, code } : null;
}

/** The code of the last SMS that the dev server would have sent; none while it cannot be reached. */
export function useNewestCode(machine: DevMachine): SentCode | null {
  const [newest, setNewest] = useState<SentCode | null>(null);

  useEffect(() => {
    let watching = true;
    async function watch(): Promise<void> {
      if (!watching) return;
      setNewest(await fetchNewestCode(machine).catch(() => null));
      setTimeout(() => void watch(), PAUSE_MS);
    }
    void watch();
    return () => {
      watching = false;
    };
  }, [machine]);

  return newest;
}
