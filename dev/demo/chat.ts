import { threadIdOf } from '@/domain/chat/thread';
import { DAY, HOUR, MINUTE } from '@/domain/durations';
import { reactToMessage } from '@/functions/src/chat/changeMessage';
import { chatStates } from '@/functions/src/core/collections';
import type { SceneName } from '../artwork/scenes';
import type { Demo } from './demo';
import type { DemoPerson } from './logins';
import { chatBetween, say } from './messages';

type Line = [speaker: DemoPerson, text: string, ...picture: SceneName[]];

async function markSeen(userId: string, threadId: string, count: number): Promise<void> {
  await chatStates()
    .doc(userId)
    .set({ seen: { [threadId]: count } }, { merge: true });
}

/** Everyone has read as far as their own last line. */
export async function talk(
  demo: Demo,
  threadId: string,
  ago: number,
  lines: Line[],
  topicId?: string,
): Promise<void> {
  const { services, people, pictures } = demo;
  for (const [index, [speaker, text, ...scenes]] of lines.entries()) {
    const sender = people[speaker];
    const [imageUrl] = await pictures(sender, ...scenes);
    const at = services.now() - ago + index * 3 * MINUTE;
    const postId = index === 0 && topicId;
    await say(services, sender, { ...(postId && { postId }), threadId, text, imageUrl, at });
    await markSeen(sender.id, threadId, index + 1);
  }
}

export async function seedChat(demo: Demo): Promise<void> {
  const { anna, heidi, claudia, arta, ruedi } = demo.people;
  await talk(demo, await chatBetween(heidi, anna), 40 * MINUTE, [
    [
      'heidi',
      'Grüezi Anna, ich bin nächste Woche bei meiner Tochter. Könntest du meinen Briefkasten leeren?',
    ],
    ['anna', 'Sehr gern! Soll ich auch die Pflanzen giessen?'],
    ['heidi', 'Das wäre lieb. Ein Glas Honig steht schon für dich bereit.', 'honey'],
    ['heidi', 'Den Schlüssel bringe ich dir morgen vorbei.'],
  ]);
  await talk(demo, await chatBetween(anna, claudia), 3 * DAY, [
    ['anna', 'Guten Tag Frau Meister, könnten Sie mir zehn Eier auf die Seite legen?'],
    ['claudia', 'Mache ich. Sie liegen mit Ihrem Namen im Kühlschrank.'],
    ['anna', 'Merci vielmal!'],
  ]);
  await talk(
    demo,
    await chatBetween(anna, arta, 'handyhilfe'),
    2 * DAY,
    [
      ['anna', 'Mein Vater hat ein neues Handy. Hätten Sie einmal eine Stunde Zeit für ihn?'],
      ['arta', 'Gern! Passt es ihm am Samstagvormittag?'],
    ],
    'handyhilfe',
  );
  await talk(demo, await chatBetween(arta, ruedi), 2 * HOUR, [
    [
      'arta',
      'Guten Tag Herr Fluri, ich habe früher Klarinette gespielt. Leiht der Verein Instrumente aus?',
    ],
  ]);
  await talk(demo, threadIdOf.group('musikverein'), 5 * HOUR, [
    [
      'ruedi',
      'Der Singsaal ist besetzt. Die nächste Probe ist im Pfarreiheim, wie immer um 20 Uhr.',
    ],
    ['peter', 'Kann mich jemand ab Holderbank mitnehmen? Die Tuba müsste auch mit.'],
    ['anna', 'Ich habe Platz für euch beide. Um halb acht bei der Post?'],
    ['peter', 'Perfekt, danke!'],
    ['nina', 'Ich bringe die neuen Noten mit.'],
  ]);
  const inBand = { threadId: threadIdOf.group('musikverein'), at: demo.services.now() - 4 * HOUR };
  const replyToId = await say(demo.services, ruedi, { ...inBand, text: 'Wer holt den Schlüssel?' });
  const messageId = await say(demo.services, anna, {
    ...inBand,
    at: inBand.at + MINUTE,
    text: 'Das mache ich.',
    replyToId,
  });
  await markSeen(anna.id, inBand.threadId, 7);
  await ruedi.call(reactToMessage, { messageId, emoji: '🙏' });

  await talk(demo, threadIdOf.team('festwirtschaft'), DAY, [
    [
      'urs',
      'Zwölf Festbankgarnituren sind reserviert. So haben wir letztes Jahr aufgestellt:',
      'festival',
    ],
    ['anna', 'Gut, ich kümmere mich um das Kuchenbuffet.'],
  ]);
}
