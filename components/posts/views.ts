import { discussionView } from '@/components/discussions/view';
import { eventView } from '@/components/events/view';
import { helpOfferView, helpSeekView } from '@/components/help/view';
import { UpdateHint } from '@/components/lists/UpdateHint';
import { marketView } from '@/components/market/view';
import { newsView } from '@/components/news/view';
import { datePollView } from '@/components/polls/dateView';
import { pollView } from '@/components/polls/view';
import type { PostView } from '@/components/postBase/postView';
import type { Post, PostOf, PostType, UnknownPost } from '@/domain/posts/post';
import { unknownCard } from './cards';

const VIEWS: { [Type in PostType]: PostView<PostOf<Type>> } = {
  news: newsView,
  event: eventView,
  discussion: discussionView,
  poll: pollView,
  datePoll: datePollView,
  helpSeek: helpSeekView,
  helpOffer: helpOfferView,
  marketOffer: marketView('marketOffer'),
  marketSeek: marketView('marketSeek'),
};

const unknownView: PostView<UnknownPost> = {
  ...unknownCard,
  exampleTitle: () => '',
  Page: UpdateHint,
};

export function viewOf(type: Post['type']): PostView<Post> {
  return type === 'unknown' ? unknownView : VIEWS[type];
}
