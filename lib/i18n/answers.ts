import { i18n } from '.';

/** Far down the waitlist, a person is told no number. */
export function waitingText(position: number): string {
  return position > 0
    ? i18n.t('events.youWait', { position })
    : i18n.t('events.answers.waitlisted');
}
