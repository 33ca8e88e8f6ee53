import { dotted } from '@/domain/dotted';
import { isRefusalCode, Refusal, type RefusalCode, type RefusalDetails } from '@/domain/refusal';
import { useNetwork } from '@/lib/device/network';
import { i18n } from '@/lib/i18n';
import { services } from '@/lib/services';
import { confirm, type Question } from '@/lib/stores/dialog';
import { hideToast, showToast } from '@/lib/stores/toast';

/** Any failure as something to tell the person. One that nobody expected is also reported. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  services().reportFault(error);
  return new Refusal('internal');
}

export function refusalText(code: RefusalCode, details: RefusalDetails = {}): string {
  return i18n.t(`refusals.${code}`, { replace: details, defaultValue: code });
}

export function showFailure(error: unknown): void {
  const { code, details } = asRefusal(error);
  showToast(refusalText(code, details), 'danger');
}

export function showNotSent(code: RefusalCode): void {
  showToast(dotted(i18n.t('drafts.refused'), refusalText(code)), 'danger');
}

/** Runs an action that needs the server. If it cannot or does not work, the person is told why. */
export async function attempt(action: () => Promise<unknown>): Promise<boolean> {
  try {
    if (!useNetwork.getState().online) throw new Refusal('offline');
    await action();
    hideToast(refusalText('offline'));
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

export async function attemptIfSure(
  question: Question,
  action: () => Promise<unknown>,
): Promise<boolean> {
  return (await confirm(question)) && attempt(action);
}

/** For work that nobody waits for, and whose failure the person can do nothing about. */
export function inBackground(work: Promise<unknown>): void {
  work.catch(asRefusal);
}

/** A form field's problem in words. A schema's own messages are refusal codes. */
export function problemText(problem: { message?: string } | undefined): string | undefined {
  if (!problem?.message) return undefined;
  return refusalText(isRefusalCode(problem.message) ? problem.message : 'invalidInput');
}
