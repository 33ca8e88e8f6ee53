import { evidenceOfPost, type Evidence } from '@/domain/moderation/report';
import { posts } from '../../core/collections';
import type { MigrationContext, MigrationStep } from '../step';

const withoutBlankLines = (text: string): string => text.replace(/\n+/g, '\n');

async function addBlankLines(
  { caseId, evidence }: { caseId: string; evidence?: Evidence },
  { tx, ref }: MigrationContext,
): Promise<void> {
  if (evidence?.kind !== 'post') return;
  const post = await tx.get(posts().doc(caseId.replace('post_', '')));
  const { body } = post ? evidenceOfPost(post) : evidence;
  if (body !== evidence.body && withoutBlankLines(body) === withoutBlankLines(evidence.body))
    tx.update(ref, { 'evidence.body': body });
}

/** A post's copy now sets its further texts apart. Without this, an unchanged post would look edited. */
export const evidenceParagraphs: MigrationStep = {
  name: 'evidenceParagraphs',
  collections: { reports: addBlankLines, caseLog: addBlankLines },
};
