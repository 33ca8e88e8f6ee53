import { useState } from 'react';
import type { Refusal } from '@/domain/refusal';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { asRefusal } from '@/lib/failures';
import { pickCalendar, type PickedCalendar } from '@/lib/pickCalendar';

/** Sends the file to the server, which reports what importing it does or would do. */
type Send<Report> = (ics: string) => Promise<Report>;

export interface FileImport<Report> {
  fileName: string | undefined;
  report: Report | undefined;
  refusal: Refusal | undefined;
  busy: boolean;
  pick: () => Promise<void>;
  /** Previews the same file in another way. */
  preview: (send: Send<Report>) => Promise<void>;
  commit: (send: Send<unknown>) => Promise<void>;
}

/** Picking a calendar file, previewing and importing it. A failed step keeps what came before. */
export function useFileImport<Report>(firstPreview: Send<Report>): FileImport<Report> {
  const [file, setFile] = useState<PickedCalendar>();
  const [report, setReport] = useState<Report>();
  const [refusal, setRefusal] = useState<Refusal>();
  const { busy, unlessBusy } = useOneAtATime();

  function run(work: () => Promise<unknown> | undefined): Promise<void> {
    return unlessBusy(async () => {
      setRefusal(undefined);
      await work()?.catch((error: unknown) => setRefusal(asRefusal(error)));
    });
  }

  async function pickAndPreview(): Promise<void> {
    const picked = await pickCalendar();
    if (!picked) return;
    setFile(picked);
    setReport(undefined);
    setReport(await firstPreview(picked.ics));
  }

  return {
    fileName: file?.name,
    report,
    refusal,
    busy,
    pick: () => run(pickAndPreview),
    preview: (send) => run(() => file && send(file.ics).then(setReport)),
    commit: (send) => run(() => file && send(file.ics)),
  };
}
