import { Filter } from 'firebase-admin/firestore';
import { sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { MODERATION_LIMITS, sendReportCall, type ReportInput } from '@/domain/moderation/calls';
import { caseIdOf, isDueToHide, REPORTS_THAT_HIDE, type Case } from '@/domain/moderation/case';
import { evidenceOfMessage, plainEvidence, repeats } from '@/domain/moderation/report';
import type { Evidence, Report } from '@/domain/moderation/report';
import { refuseUnless } from '@/domain/refusal';
import { logStep, readOrOpenCase, storeCase, type Change } from '../cases/cases';
import { notifyAuthor, notifyModerators } from '../cases/notices';
import { residentCall } from '../core/callable';
import { messages, threads } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { openReportsIn, reports, reportsIn } from './collections';
import { digestOfNumber } from './digests';
import { hideTarget } from './hiding';
import { readTarget, type FoundTarget } from './targets';

export const sendReport = residentCall(
  sendReportCall,
  async (input, { user, services, now }) => {
    const { targetType, targetId, topic = null, reason } = input;
    const caseId = caseIdOf(input);
    const reporterKey = user.phone && (await digestOfNumber(user.phone, caseId, services));
    const from = { caseId, reporterId: user.id, reporterKey };
    const common = { ...from, targetType, targetId, topic, reason, createdAt: now };
    return transact(async (tx) => {
      const change = { tx, services, now };
      const found = await readTarget(input, change);
      refuseUnless(found, 'notFound');
      const copies = await copyEvidence(input, found, user, change);
      refuseUnless(found.author.authorUserId !== user.id, 'forbidden');
      const [itsCase, earlier] = await Promise.all([
        readOrOpenCase({ ...found, evidence: copies.at(-1) ?? found.evidence }, change),
        readEarlierReports(tx, from),
      ]);

      // What was hidden while the reporter was typing may have been edited since, so they get no
      // copy of it. If a moderator hid it, it needs no second review.
      const state = found.isHidden && itsCase.state === 'hidden' ? 'hidden' : 'open';
      const fresh = (found.isHidden ? [plainEvidence(itsCase.kind)] : copies)
        .map((evidence): Report => ({ ...common, id: reports().doc().id, evidence, state }))
        .filter((report) => !earlier.some((one) => found.isHidden || repeats(report, one)));
      if (fresh.length > 0) await fileReports(fresh, earlier, itsCase, change);
      return { isRepeat: fresh.length === 0 };
    });
  },
  { hourlyLimit: MODERATION_LIMITS.reportsHourly },
);

/** Copies only what is meant for the reporter. Anything else looks missing. */
async function copyEvidence(
  { targetType, targetId, threadId, messageId, messageIds }: ReportInput,
  found: FoundTarget,
  reporter: User,
  { tx, services }: Change,
): Promise<Evidence[]> {
  const ids = [...new Set([messageId ?? [], messageIds ?? []].flat())];
  if (targetType !== 'user' || ids.length === 0) {
    refuseUnless(sharesAudience(reporter.audiences, found.audiences), 'notFound');
    return [found.evidence];
  }
  refuseUnless(threadId, 'invalidInput');
  const [thread, picked] = await Promise.all([
    tx.get(threads().doc(threadId)),
    tx.getAll(ids.map((id) => messages().doc(id))),
  ]);
  refuseUnless(thread && sharesAudience(reporter.audiences, thread.audiences), 'notFound');
  return picked.map((message) => {
    refuseUnless(message?.threadId === threadId && message.authorUserId === targetId, 'notFound');
    return evidenceOfMessage(message, services.media);
  });
}

/** The key recognises a person with a new account, and the id one with a new number. */
async function readEarlierReports(
  tx: Transaction,
  { caseId, reporterId, reporterKey }: Pick<Report, 'caseId' | 'reporterId' | 'reporterKey'>,
): Promise<Report[]> {
  const byId = Filter.where('reporterId', '==', reporterId);
  const bySamePerson = reporterKey
    ? Filter.or(byId, Filter.where('reporterKey', '==', reporterKey))
    : byId;
  const earlier = await tx.query(reportsIn(caseId).where(bySamePerson));
  return earlier.map((doc) => doc.data());
}

/** A person has one open report in a case, and all else that they send is added to it. */
async function fileReports(
  fresh: Report[],
  earlier: Report[],
  before: Case,
  change: Change,
): Promise<void> {
  const open = earlier.filter(({ state }) => state === 'open');
  refuseUnless(open.length + fresh.length - 1 <= MODERATION_LIMITS.additions, 'reportFull');
  const counted = open.length === 0 ? fresh[0] : undefined;
  for (const report of fresh) {
    const stored = report === counted ? report : { ...report, isAddition: true };
    change.tx.set(reports().doc(report.id), stored);
  }
  if (!counted) notifyModerators(before, 'caseAddedTo', change);
  storeCase(counted ? await countReport(counted, before, change) : before, change);
}

async function countReport(report: Report, before: Case, change: Change): Promise<Case> {
  const reportCount = before.reportCount + 1;
  if (report.state !== 'open') return { ...before, reportCount };

  const openReportCount = before.openReportCount + 1;
  const after: Case = { ...before, state: 'open', reportCount, openReportCount };
  // No number of reports takes an alert down, so the moderators hear of each.
  if (after.isAlert) notifyModerators(after, 'alertReported', change);
  else if (openReportCount === 1) notifyModerators(after, 'caseOpened', change);
  if (!isDueToHide(after) || !(await comeFromEnoughNumbers(change.tx, report))) return after;

  logStep(after.id, { step: 'hiddenByReports' }, change);
  notifyModerators(after, 'hiddenByReports', change);
  await notifyAuthor(after, { outcome: 'underReview' }, change);
  return hideTarget(after, 'reports', change);
}

/** One SIM card can leave several accounts without a number behind, so theirs hide nothing. */
async function comeFromEnoughNumbers(tx: Transaction, latest: Report): Promise<boolean> {
  const open = (await tx.query(openReportsIn(latest.caseId))).map((doc) => doc.data());
  const counted = [...open, latest].filter((one) => one.reporterKey && !one.isAddition);
  return counted.length >= REPORTS_THAT_HIDE;
}
