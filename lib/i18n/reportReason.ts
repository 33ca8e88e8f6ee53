import { reports } from '@/domain/i18n/texts/reports';
import type { Language } from '@/domain/language';

/** A reason begins with its topic in the reporter's language, which need not be the moderator's. */
export function readReason(
  reason: string,
  language: Language,
): { topic?: string; details: string } {
  const [firstLine, ...rest] = reason.split('\n');
  const topic = Object.values(reports.topics).find((names) =>
    Object.values(names).some((name) => name === firstLine),
  );
  return topic ? { topic: topic[language], details: rest.join('\n') } : { details: reason };
}
