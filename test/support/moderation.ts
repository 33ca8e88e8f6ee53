import { decideCase } from '@/functions/src/moderation/decideCase';
import { appointModerator } from '@/functions/src/moderation/moderators';
import { sendReport } from '@/functions/src/moderation/sendReport';

export const targetOf = (targetType, { id }) => ({ targetType, targetId: id });

export async function moderatorOf(village, name, municipality = village.balsthal) {
  const moderator = await village.resident(name, municipality);
  await appointModerator(moderator.id, municipality.id);
  return moderator;
}

export const threeNeighbours = (village) =>
  Promise.all(['Rita', 'Rolf', 'Rosa'].map((name) => village.resident(name)));

export const report = (reporter, target, reason = 'Insulting') =>
  reporter.call(sendReport, { ...target, reason });

export const reportAll = (reporters, target) =>
  Promise.all(reporters.map((reporter) => report(reporter, target)));

export const hide = (moderator, target, reason = 'Against the rules') =>
  moderator.call(decideCase, { ...target, verdict: 'hidden', reason });

export const dismiss = (moderator, target) =>
  moderator.call(decideCase, { ...target, verdict: 'dismissed' });
