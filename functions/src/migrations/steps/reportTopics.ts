import type { Evidence, ReportTopic } from '@/domain/moderation/report';
import { messages } from '../../core/collections';
import type { MigrationStep } from '../step';

interface OldReport {
  topic?: unknown;
  targetId: string;
  reason: string;
  evidence: Evidence;
}

/** Version 1 began a reason with its topic, in the reporter's language. */
const FIRST_LINES: Record<ReportTopic, string[]> = {
  abuse: [
    'Insult or threat',
    'Beleidigung oder Drohung',
    'Insulte ou menace',
    'Insulto o minaccia',
  ],
  untrue: [
    'False claim or name',
    'Falsche Angabe oder Name',
    'Fausse information ou faux nom',
    'Informazione o nome falsi',
  ],
  privacy: ['Private details', 'Private Angaben', 'Données privées', 'Dati privati'],
  spam: ['Spam or fraud', 'Spam oder Betrug', 'Spam ou arnaque', 'Spam o truffa'],
  other: ['Something else', 'Etwas anderes', 'Autre chose', 'Altro'],
};

export const reportTopics: MigrationStep = {
  name: 'reportTopics',
  collections: {
    async reports(report: OldReport, { tx, ref }) {
      if (report.topic !== undefined) return;
      const [firstLine = '', ...rest] = report.reason.split('\n');
      const [topic = null] =
        Object.entries(FIRST_LINES).find(([, lines]) => lines.includes(firstLine)) ?? [];
      const reason = topic ? rest.join('\n') : report.reason;
      tx.update(ref, { topic, reason, evidence: await withMessageId(report) });
    },
  },
};

/** A reported message can be hidden if it is the only one of its sender with that content. */
async function withMessageId({ targetId, evidence }: OldReport): Promise<Evidence> {
  if (evidence.kind !== 'message') return evidence;
  const { docs } = await messages().where('authorUserId', '==', targetId).get();
  const [only, ...alike] = docs
    .map((doc) => doc.data())
    .filter(
      ({ text, imageUrl }) =>
        text === evidence.body && imageUrl === (evidence.imageUrls[0] ?? null),
    );
  return only && alike.length === 0 ? { ...evidence, messageId: only.id } : evidence;
}
