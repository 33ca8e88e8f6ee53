import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_LIMITS } from '@/domain/documents';
import { dotted } from '@/domain/dotted';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { useDraftFiles } from '@/hooks/forms/useDraftFiles';
import { useDroppedFiles } from '@/hooks/forms/useDroppedFiles';
import { asRefusal, refusalText, showFailure } from '@/lib/failures';
import { services } from '@/lib/services';
import { keepDocument, type DraftDocument, type NamedFile, type Writing } from '@/lib/sync/draft';

export interface Attachments {
  /** False where the media store takes no PDFs. */
  isAvailable: boolean;
  documents: DraftDocument[];
  /** Why files of the last choice were left out. */
  problem: string;
  busy: boolean;
  pick: () => Promise<void>;
  remove: (document: DraftDocument) => void;
}

/** The PDFs of a draft, with the means to add and remove some. */
export function useAttachments(
  draft: Writing<unknown>,
  onChange: (documents: DraftDocument[]) => void,
): Attachments {
  const { t } = useTranslation();
  const [problem, setProblem] = useState('');
  const { busy, unlessBusy } = useOneAtATime();
  const { files: documents, ...kept } = useDraftFiles(draft.documents ?? [], (changed) => {
    setProblem('');
    onChange(changed);
  });

  /** Returns why the file was left out, if it was. */
  async function attach(file: NamedFile): Promise<string | void> {
    const limit = DOCUMENT_LIMITS.count;
    if (kept.count() >= limit) return t('documents.tooMany', { limit });
    return keepDocument(draft.id, file).then(
      (document) => kept.add([document]),
      (error: unknown) => refusalText(asRefusal(error).code),
    );
  }

  async function add(files: NamedFile[]): Promise<void> {
    const problems: string[] = [];
    for (const file of files) {
      const reason = await attach(file);
      if (reason) problems.push(dotted(file.name, reason));
    }
    setProblem(problems.join('\n'));
  }

  async function pick(): Promise<void> {
    const picked = await getDocumentAsync({
      type: 'application/pdf',
      multiple: true,
      base64: false,
    });
    await add(picked.assets ?? []);
  }

  const isAvailable = services().media?.uploadPdf !== undefined;
  // All that is no picture, so that someone who drops a Word file learns what to do.
  useDroppedFiles('', isAvailable ? (files) => unlessBusy(() => add(files)) : undefined);

  return {
    isAvailable,
    documents,
    problem,
    busy,
    pick: () => unlessBusy(() => pick().catch(showFailure)),
    remove: kept.remove,
  };
}
