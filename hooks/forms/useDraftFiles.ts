import { useRef, useState } from 'react';

interface DraftFiles<File> {
  files: File[];
  /** Also counts what was added since the last draw. */
  count: () => number;
  add: (added: File[]) => void;
  remove: (file: File) => void;
}

/** The pictures or the PDFs of a draft. */
export function useDraftFiles<File>(
  initial: File[],
  onChange: (files: File[]) => void,
): DraftFiles<File> {
  const [files, setFiles] = useState(initial);
  // One may be removed while others are being copied.
  const latest = useRef(files);

  function changeTo(changed: File[]): void {
    latest.current = changed;
    setFiles(changed);
    onChange(changed);
  }

  return {
    files,
    count: () => latest.current.length,
    add: (added) => changeTo([...latest.current, ...added]),
    remove: (file) => changeTo(latest.current.filter((other) => other !== file)),
  };
}
