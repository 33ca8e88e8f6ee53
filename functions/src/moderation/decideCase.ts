import type { Byline } from '@/domain/byline';
import { decideCaseCall } from '@/domain/moderation/calls';
import { caseIdOf, isInQueueOf, type Case, type Verdict } from '@/domain/moderation/case';
import { mediaUrlsOf } from '@/domain/postBase/basePost';
import { refuseUnless } from '@/domain/refusal';
import { logStep, readOrOpenCase, storeCase, type Change } from '../cases/cases';
import { cases, decisions } from '../cases/collections';
import { notifyAuthor, notifyReporters } from '../cases/notices';
import { readByline } from '../core/bylines';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { discardPictures } from '../pictures/pictures';
import { openReportsIn } from './collections';
import { hideTarget, restoreTarget } from './hiding';
import { isVisibleTo, readTarget, type FoundTarget } from './targets';
import { readVersionsOnFile, versionOf } from './versions';

interface Review extends Change {
  by: Byline;
  /** Undefined if the target has been deleted. */
  found: FoundTarget | undefined;
}

export const decideCase = residentCall(decideCaseCall, async (input, { user, services, now }) => {
  const { verdict } = input;
  const by = await readByline(user.id, services);
  await transact(async (tx) => {
    const change = { tx, services, now };
    const [stored, found] = await Promise.all([
      tx.get(cases().doc(caseIdOf(input))),
      readTarget(input, change),
    ]);
    const current = found && (await readOrOpenCase(found, change));
    const mayOpen = verdict === 'hidden' && found && isVisibleTo(user, found);
    const known = stored ?? (mayOpen && current);
    // One answer for both, or anyone could find out what has been reported.
    refuseUnless(known && isInQueueOf(user, known), 'forbidden');
    refuseUnless(known.authorUserId !== user.id, 'ownCase');
    if (known.state === verdict) return;

    // A person's case goes on quoting what was reported rather than their profile.
    const before = input.targetType === 'user' ? known : (current ?? known);
    const review = { ...change, by, found };
    const after = await (verdict === 'hidden'
      ? hide(before, input.reason, review)
      : dismiss(before, input.seen, review));
    await closeReports(before, verdict, change);
    storeCase({ ...after, state: verdict, openReportCount: 0 }, change);
  });
});

async function closeReports(itsCase: Case, state: Verdict, change: Change): Promise<void> {
  const { tx } = change;
  const open = await tx.query(openReportsIn(itsCase.id));
  open.forEach(({ ref }) => tx.update(ref, { state }));
  const reviewed = open.map((doc) => doc.data());
  notifyReporters(itsCase, reviewed, change);
  // Files that the author has taken out of the post since were kept only for this review.
  const reviewedContent = reviewed
    .map(({ evidence }) => evidence)
    .filter(({ kind }) => kind !== 'profile');
  discardPictures(tx, [...new Set(reviewedContent.flatMap(mediaUrlsOf))]);
}

async function hide(before: Case, reason: string, review: Review): Promise<Case> {
  const { tx, by, found } = review;
  const evidence = before.targetType === 'user' ? undefined : found?.evidence;
  logStep(before.id, { step: 'hidden', text: reason, evidence, by }, review);
  if (before.hiddenBy !== 'moderator') {
    await notifyAuthor(before, { outcome: 'hidden', reason }, review);
    return hideTarget(before, 'moderator', review);
  }
  // Further reports on a suspended person change nothing for that person.
  const told = await tx.get(decisions().doc(before.id));
  if (told?.outcome === 'objected') {
    await notifyAuthor(before, { outcome: 'upheld', reason, objection: told.objection }, review);
  }
  return before;
}

const DISMISSAL_STEPS = {
  reports: 'dismissed',
  moderator: 'restored',
  wordList: 'released',
  edit: 'released',
} as const;

/** An author never hears of reports that came to nothing. */
async function dismiss(
  before: Case,
  seen: string | null | undefined,
  review: Review,
): Promise<Case> {
  const { tx, by, found } = review;
  const { id, targetType, hiddenBy } = before;
  logStep(id, { step: DISMISSAL_STEPS[hiddenBy ?? 'reports'], by }, review);
  if (!hiddenBy) return before;

  const reviewed = seen ? [seen] : await readVersionsOnFile(tx, id);
  const isEditable = targetType === 'post' || targetType === 'comment';
  if (found && isEditable) {
    refuseUnless(reviewed.includes(versionOf(found.evidence)), 'editedSinceReview');
  }
  const outcome = hiddenBy === 'wordList' ? 'released' : 'restored';
  await notifyAuthor(before, { outcome: found ? outcome : 'cleared' }, review);
  return restoreTarget(before, reviewed, review);
}
