import type { Resident } from '@/dev/demo/resident';
import type { ReportSubject } from '@/domain/moderation/calls';
import type { Target } from '@/domain/moderation/report';
import { decideCase } from '@/functions/src/moderation/decideCase';
import { appointModerator } from '@/functions/src/moderation/moderators';
import { previewTarget } from '@/functions/src/moderation/previewTarget';
import { sendReport } from '@/functions/src/moderation/sendReport';

import type { Village } from './village';

export const targetOf = <Type extends Target['targetType']>(
  targetType: Type,
  { id }: { id: string },
) => ({
  targetType,
  targetId: id,
});

export async function moderatorOf(village: Village, name: string, municipality = village.balsthal) {
  const moderator = await village.resident(name, municipality);
  await appointModerator(moderator.id, municipality.id);
  return moderator;
}

export const threeNeighbours = (village: Village) =>
  Promise.all(['Rita', 'Rolf', 'Rosa'].map((name) => village.resident(name)));

export const report = (reporter: Resident, target: ReportSubject, reason = 'Insulting') =>
  reporter.call(sendReport, { ...target, reason });

export const reportAll = (reporters: Resident[], target: ReportSubject) =>
  Promise.all(reporters.map((reporter) => report(reporter, target)));

export const hide = (moderator: Resident, target: Target, reason = 'Against the rules') =>
  moderator.call(decideCase, { ...target, verdict: 'hidden', reason });

export const dismiss = (moderator: Resident, target: Target) =>
  moderator.call(decideCase, { ...target, verdict: 'dismissed' });

export const preview = (person: Resident, target: Target) => person.call(previewTarget, target);

/** Dismisses the case as the app does: with the version that the moderator has just seen. */
export async function release(moderator: Resident, target: Target) {
  const { version } = await preview(moderator, target);
  await moderator.call(decideCase, { ...target, verdict: 'dismissed', seen: version });
}
