import type { Post, PostOf, PostType } from '@/domain/posts/post';
import type { Transaction } from '../core/transaction';
import { eventsArea } from '../events';
import { helpArea } from '../help';
import { marketArea } from '../market';
import { newsArea } from '../news';
import { pollsArea } from '../polls';
import type { AccessLoss, PostArea } from '../postBase/postArea';

const POST_AREAS: { [Type in PostType]: PostArea<PostOf<Type>> } = {
  news: newsArea,
  event: eventsArea,
  discussion: {},
  poll: pollsArea,
  datePoll: pollsArea,
  helpSeek: helpArea,
  helpOffer: helpArea,
  marketOffer: marketArea,
  marketSeek: marketArea,
};

export const ALL_POST_AREAS: PostArea<Post>[] = [...new Set(Object.values(POST_AREAS))];

export function areaOf(type: Post['type']): PostArea<Post> {
  return type === 'unknown' ? {} : POST_AREAS[type];
}

export function followAccessLoss(tx: Transaction, loss: AccessLoss): void {
  ALL_POST_AREAS.forEach((area) => area.afterAccessLost?.(loss, tx));
}
