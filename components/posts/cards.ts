import { discussionCard } from '@/components/discussions/card';
import { eventCard } from '@/components/events/card';
import { helpOfferCard, helpSeekCard } from '@/components/help/card';
import { UpdateHint } from '@/components/lists/UpdateHint';
import { marketCard } from '@/components/market/card';
import { newsCard } from '@/components/news/card';
import { datePollCard, pollCard } from '@/components/polls/card';
import type { CardView } from '@/components/postBase/postView';
import type { Option } from '@/components/ui/choice';
import type { Section } from '@/domain/postBase/basePost';
import {
  typesIn,
  type Post,
  type PostOf,
  type PostType,
  type UnknownPost,
} from '@/domain/posts/post';
import { i18n } from '@/lib/i18n';

/** Apart from `VIEWS`, so that a list loads no page, form or schema. */
const CARDS: { [Type in PostType]: CardView<PostOf<Type>> } = {
  news: newsCard,
  event: eventCard,
  discussion: discussionCard,
  poll: pollCard,
  datePoll: datePollCard,
  helpSeek: helpSeekCard,
  helpOffer: helpOfferCard,
  marketOffer: marketCard('marketOffer'),
  marketSeek: marketCard('marketSeek'),
};

export const unknownCard: CardView<UnknownPost> = {
  look: { icon: 'document-text-outline', tone: 'neutral' },
  name: () => i18n.t('posts.post'),
  Card: UpdateHint,
};

export function cardOf(type: Post['type']): CardView<Post> {
  return type === 'unknown' ? unknownCard : CARDS[type];
}

export function typeOptions(section: Section): Option<PostType>[] {
  return typesIn(section).map((type) => ({
    value: type,
    label: CARDS[type].name(),
    icon: CARDS[type].look.icon,
  }));
}
