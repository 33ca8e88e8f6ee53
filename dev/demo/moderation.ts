import { DAY, HOUR, MINUTE } from '@/domain/durations';
import { saveComment } from '@/functions/src/comments/saveComment';
import { reports } from '@/functions/src/moderation/collections';
import { decideCase } from '@/functions/src/moderation/decideCase';
import { appointModerator } from '@/functions/src/moderation/moderators';
import { objectToDecision } from '@/functions/src/moderation/objectToDecision';
import { sendReport } from '@/functions/src/moderation/sendReport';
import { savePost } from '@/functions/src/posts/savePost';
import { readRegion } from '@/functions/src/regions/lookUp';
import type { Demo } from './demo';

async function seedHiddenPost({ people: { peter, heidi, luc, arta } }: Demo): Promise<void> {
  const target = { targetType: 'post', targetId: 'rendite' } as const;
  await peter.ago(5 * HOUR).call(savePost, {
    id: target.targetId,
    type: 'news',
    visibility: 'region',
    title: 'Geheimtipp: 20 Prozent Rendite im Monat',
    body: 'Ein Bekannter legt Geld in Krypto an, ganz ohne Risiko. Ab 500 Franken seid ihr dabei. Nur noch bis Sonntag!',
  });
  const complaints = [
    [heidi, 'spam', 'Genau davor hat die Polizei letzte Woche gewarnt.'],
    [luc, 'spam', ''],
    [arta, 'other', 'Das klingt nicht nach Peter. Hat jemand sein Handy?'],
  ] as const;
  for (const [index, [person, topic, reason]] of complaints.entries()) {
    await person.ago((4 - index) * HOUR).call(sendReport, { ...target, topic, reason });
  }
  // The screen of a report needs one with a known id.
  for (const report of (await reports().where('reporterId', '==', heidi.id).get()).docs) {
    await reports()
      .doc('rendite')
      .set({ ...report.data(), id: 'rendite' });
    await report.ref.delete();
  }
}

async function seedObjection({ people: { urs, nina, marco } }: Demo): Promise<void> {
  const target = { targetType: 'comment', targetId: 'schulweg-kombi' } as const;
  await urs.ago(DAY + 6 * HOUR).call(saveComment, {
    id: target.targetId,
    postId: 'schulweg',
    body: 'Am schlimmsten ist der graue Kombi vom Rainweg 4. Die sind einfach zu faul zum Laufen.',
  });
  await nina.ago(DAY + 4 * HOUR).call(sendReport, { ...target, topic: 'privacy', reason: '' });
  await marco.ago(DAY).call(decideCase, {
    ...target,
    verdict: 'hidden',
    reason: 'Der Kommentar stellt eine Familie mit ihrer Adresse bloss.',
  });
  await urs.ago(50 * MINUTE).call(objectToDecision, {
    ...target,
    objection: 'Ich habe keinen Namen genannt, und das Auto steht wirklich jeden Tag dort.',
  });
}

/** Follows the feed, on one of whose posts it comments. */
export async function seedModeration(demo: Demo): Promise<void> {
  const { municipalityIds } = await readRegion('thal');
  for (const id of municipalityIds) await appointModerator(demo.people.marco.id, id);
  await seedHiddenPost(demo);
  await seedObjection(demo);
}
