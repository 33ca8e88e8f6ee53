import { DAY, HOUR } from '@/domain/durations';
import { markPost } from '@/functions/src/posts/markPost';
import { savePost } from '@/functions/src/posts/savePost';

import type { Demo } from './demo';

export async function seedHelp({ people: { heidi, arta, peter } }: Demo): Promise<void> {
  await heidi.ago(2 * HOUR).call(savePost, {
    id: 'fahrt',
    type: 'helpSeek',
    visibility: 'municipality',
    title: 'Wer fährt mich zum Augenarzt?',
    body: 'Nächsten Donnerstag um 10 Uhr nach Olten. Nach den Tropfen darf ich nicht selber fahren. Das Benzin und der Kaffee gehen auf mich.',
  });
  await arta.ago(DAY).call(savePost, {
    id: 'handyhilfe',
    type: 'helpOffer',
    visibility: 'region',
    title: 'Hilfe mit Handy und Computer',
    body: 'Am Mittwochnachmittag komme ich gerne vorbei und erkläre alles in Ruhe, auch zweimal.',
  });
  await peter.ago(3 * DAY).call(savePost, {
    id: 'anhaenger',
    type: 'helpSeek',
    visibility: 'region',
    title: 'Anhänger für einen Samstag',
    body: 'Ich muss zwei Ster Holz holen.',
  });
  await peter.call(markPost, { postId: 'anhaenger', mark: 'settled' });
}
