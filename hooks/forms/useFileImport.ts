import { useState } from 'react';
import type { Refusal } from '@/domain/refusal';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { asRefusal } from '@/lib/failures';
import { pickCalendars, readCalendars, type PickedCalendar } from '@/lib/pickCalendars';
import { useDroppedFiles } from './useDroppedFiles';

/** Sends the files to the server, which reports what importing them does or would do. */
type Send<Report> = (...files: string[]) => Promise<Report>;

export interface FileImport<Report> {
  fileNames: string[];
  multiple: boolean;
  report: Report | undefined;
  refusal: Refusal | undefined;
  busy: boolean;
  pick: () => Promise<void>;
  /** Previews what was pasted rather than picked. */
  take: (files: PickedCalendar[]) => Promise<void>;
  /** Previews the same file in another way. */
  preview: (send: Send<Report>) => Promise<void>;
  closePreview: () => void;
  commit: (send: Send<unknown>) => Promise<void>;
}

const textsOf = (files: PickedCalendar[]): string[] => files.map(({ text }) => text);

/** Picking calendar files, previewing and importing them. A failed step keeps what came before. */
export function useFileImport<Report>(
  firstPreview: Send<Report>,
  { multiple = false, withTables = false } = {},
): FileImport<Report> {
  const [files, setFiles] = useState<PickedCalendar[]>([]);
  const [report, setReport] = useState<Report>();
  const [refusal, setRefusal] = useState<Refusal>();
  const { busy, unlessBusy } = useOneAtATime();

  function run(work: () => Promise<unknown>): Promise<void> {
    return unlessBusy(async () => {
      setRefusal(undefined);
      await work().catch((error: unknown) => setRefusal(asRefusal(error)));
    });
  }

  async function previewFirst(picked: PickedCalendar[]): Promise<void> {
    if (picked.length === 0) return;
    setFiles(picked);
    setReport(undefined);
    setReport(await firstPreview(...textsOf(picked)));
  }

  useDroppedFiles('', (dropped) =>
    run(() =>
      readCalendars(multiple ? dropped : dropped.slice(0, 1), withTables).then(previewFirst),
    ),
  );

  return {
    fileNames: files.map(({ name }) => name),
    multiple,
    report,
    refusal,
    busy,
    pick: () => run(() => pickCalendars(multiple, withTables).then(previewFirst)),
    take: (pasted) => run(() => previewFirst(pasted)),
    preview: (send) => run(() => send(...textsOf(files)).then(setReport)),
    closePreview() {
      setReport(undefined);
      setRefusal(undefined);
    },
    commit: (send) => run(() => send(...textsOf(files))),
  };
}
