import { Filter } from 'firebase-admin/firestore';
import { MODERATION_LIMITS, sendReportCall } from '@/domain/moderation/calls';
import { caseIdOf, isDueToHide, type Case } from '@/domain/moderation/case';
import { repeats, type Report } from '@/domain/moderation/report';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { transact, type Transaction } from '../core/transaction';
import { logStep, readOrOpenCase, storeCase, type Change } from './cases';
import { reports, reportsIn } from './collections';
import { setHidden } from './hiding';
import { notifyAuthor, notifyModerators } from './notices';
import { pseudonymOfUser } from './pseudonyms';
import { findTarget, type Finding } from './targets';

export const sendReport = residentCall(
  sendReportCall,
  async ({ reason, ...subject }, context) => {
    const { user, now } = context;
    const reporterKey = await pseudonymOfUser(user.id, caseIdOf(subject));
    refuseUnless(reporterKey, 'notVerified');
    return transact(async (tx) => {
      const finding = await findTarget(tx, subject, context);
      refuseUnless(finding.author.authorUserId !== user.id, 'forbidden');
      const itsCase = await readOrOpenCase(subject, finding, { tx, now });
      const report: Report = {
        id: reports().doc().id,
        caseId: itsCase.id,
        targetType: subject.targetType,
        targetId: subject.targetId,
        reporterId: user.id,
        reporterKey,
        reason,
        evidence: finding.evidence,
        // What a moderator has hidden already needs no second review.
        state: itsCase.state === 'hidden' ? 'hidden' : 'open',
        createdAt: now,
      };
      const earlier = await readEarlierReports(tx, report);
      if (earlier.some((one) => repeats(report, one))) return { isRepeat: true };

      const open = earlier.filter(({ state }) => state === 'open');
      refuseUnless(open.length <= MODERATION_LIMITS.additions, 'reportFull');
      if (open.length > 0) addToOpenReport(report, itsCase, { tx, now });
      else await fileReport(report, finding, itsCase, { tx, now });
      return { isRepeat: false };
    });
  },
  { hourlyLimit: MODERATION_LIMITS.reportsHourly },
);

/** The key recognises a person with a new account, and the id one with a new number. */
async function readEarlierReports(tx: Transaction, report: Report): Promise<Report[]> {
  const bySamePerson = Filter.or(
    Filter.where('reporterKey', '==', report.reporterKey),
    Filter.where('reporterId', '==', report.reporterId),
  );
  const earlier = await tx.query(reportsIn(report.caseId).where(bySamePerson));
  return earlier.map((doc) => doc.data());
}

function addToOpenReport(report: Report, itsCase: Case, change: Change): void {
  change.tx.set(reports().doc(report.id), { ...report, isAddition: true });
  storeCase(itsCase, change);
  notifyModerators(itsCase, 'addedTo', change);
}

async function fileReport(
  report: Report,
  { isAlert }: Finding,
  before: Case,
  change: Change,
): Promise<void> {
  change.tx.set(reports().doc(report.id), report);
  const after: Case = {
    ...before,
    state: report.state,
    reportCount: before.reportCount + 1,
    openReportCount: before.openReportCount + Number(report.state === 'open'),
  };
  // Three reports take an alert down, so the moderators hear of each.
  if (isAlert && report.state === 'open') notifyModerators(after, 'alertReported', change);
  else if (after.openReportCount === 1) notifyModerators(after, 'reported', change);
  storeCase(isDueToHide(after) ? await hideUntilReview(after, change) : after, change);
}

function hideUntilReview(reported: Case, change: Change): Promise<Case> {
  logStep(reported.id, { step: 'hiddenByReports' }, change);
  notifyAuthor(reported, { outcome: 'underReview' }, change);
  notifyModerators(reported, 'hiddenByReports', change);
  return setHidden(reported, 'reports', change);
}
