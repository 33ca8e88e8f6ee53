import { sharesAudience } from '@/domain/accounts/audiences';
import { decideCaseCall } from '@/domain/moderation/calls';
import { caseIdOf, moderatedAudiences, type Case, type Verdict } from '@/domain/moderation/case';
import { refuseUnless } from '@/domain/refusal';
import { readByline } from '../core/bylines';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { discardPictures } from '../pictures/pictures';
import { logStep, storeCase, type Change } from './cases';
import { cases, decisions, reportsIn } from './collections';
import { setHidden } from './hiding';
import { notifyAuthor, notifyReporters } from './notices';

export const decideCase = residentCall(decideCaseCall, async (input, { user, services, now }) => {
  const { verdict } = input;
  const reason = verdict === 'hidden' ? input.reason : '';
  const by = await readByline(user.id, services);
  await transact(async (tx) => {
    const before = await tx.get(cases().doc(caseIdOf(input)));
    // One answer for both, or anyone could find out what has been reported.
    refuseUnless(before && sharesAudience(moderatedAudiences(user), before.audiences), 'forbidden');
    refuseUnless(before.authorUserId !== user.id, 'ownCase');
    if (before.state === verdict) return;

    const change = { tx, now };
    await closeReports(before.id, verdict, change);
    const after = await (verdict === 'hidden'
      ? hide(before, reason, change)
      : dismiss(before, change));
    storeCase({ ...after, state: verdict, openReportCount: 0 }, change);
    logStep(before.id, { step: verdict, text: reason, by }, change);
  });
});

async function closeReports(caseId: string, state: Verdict, change: Change): Promise<void> {
  const { tx } = change;
  const open = await tx.query(reportsIn(caseId).where('state', '==', 'open'));
  open.forEach(({ ref }) => tx.update(ref, { state }));
  const reviewed = open.map((doc) => doc.data());
  notifyReporters(reviewed, change);
  // Pictures that the author has taken out of the post since were kept only for this review.
  const ofPosts = reviewed.map(({ evidence }) => evidence).filter(({ kind }) => kind === 'post');
  discardPictures(tx, [...new Set(ofPosts.flatMap(({ imageUrls }) => imageUrls))]);
}

async function hide(before: Case, reason: string, change: Change): Promise<Case> {
  const told = await change.tx.get(decisions().doc(before.id));
  const objection = told?.outcome === 'objected' ? told.objection : '';
  notifyAuthor(before, { outcome: objection ? 'upheld' : 'hidden', reason, objection }, change);
  return setHidden(before, 'moderator', change);
}

/** An author never hears of reports that came to nothing. */
async function dismiss(before: Case, change: Change): Promise<Case> {
  if (!before.hiddenBy) return before;
  notifyAuthor(before, { outcome: 'restored' }, change);
  return setHidden(before, null, change);
}
