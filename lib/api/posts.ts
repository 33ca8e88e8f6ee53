import type { DocumentSnapshot } from 'firebase/firestore';
import {
  followedAudiences,
  isSelected,
  memberAudiences,
  publicAudiences,
} from '@/domain/accounts/audiences';
import { municipalityOf, type Account, type User } from '@/domain/accounts/user';
import { MAX_ALTERNATIVES } from '@/domain/chunks';
import { CARDS_AT_START, EVERYONE, type SaveResult } from '@/domain/postBase/basePost';
import type { PostInput } from '@/domain/posts/calls';
import type { OwnAnswers } from '@/domain/postBase/ownAnswers';
import { decodePost, typesListedAs, type Post, type PostType } from '@/domain/posts/post';
import type { Identified, Source } from '@/lib/sync/source';
import { call } from './call';
import { topRows } from './fromCache';
import type { Filter } from './query';
import { asStored, documentSource, listSource, orderedBy, type ListDescription } from './sources';

/** Every post enters the app through here. A query on one type's field names that type. */
export function postIn<P extends Post = Post>(snapshot: DocumentSnapshot): P {
  return decodePost(asStored(snapshot)) as P;
}

/** Posts for those audiences, newest first. */
export function newestPosts(
  audiences: string[],
  filters: Filter[],
  options?: Pick<ListDescription<Post>, 'orMatching' | 'fromCache'>,
): Source<Post> {
  return listSource<Post>({
    collection: 'posts',
    audiences,
    filters,
    ...options,
    order: orderedBy('createdAt', 'desc'),
    decode: postIn,
  });
}

/** Leaves out what was sold or settled over a day ago, unless that person or group wrote it. */
export function listedFor(authorId: string | null): Filter {
  return ['listedFor', 'in', [EVERYONE].concat(authorId ?? [])];
}

function typeFilter(chosen: PostType | 'all'): Filter[] {
  return chosen === 'all' ? [] : [['type', 'in', typesListedAs(chosen)]];
}

export function sectionSource(
  account: Account,
  section: 'feed' | 'help',
  type: PostType | 'all',
): Source<Post> {
  const filters: Filter[] = [
    [section === 'feed' ? 'inFeed' : 'inHelp', '==', true],
    ...(section === 'help' ? [listedFor(account.user.id)] : []),
    ...typeFilter(type),
  ];
  return newestPosts(followedAudiences(account), filters, { fromCache: topRows(CARDS_AT_START) });
}

export async function firstPosts(): Promise<Post[]> {
  return (await call('firstPosts', {})).map(decodePost);
}

/** What the municipalities under My region say in public. One query can name 30 of them. */
export function officialSource({ user, region }: Account): Source<Post> {
  const selected = region.municipalityIds.filter((id) => isSelected(user, id));
  const homeFirst = [...new Set([municipalityOf(user), ...selected])];
  return newestPosts(publicAudiences(user), [
    ['inFeed', '==', true],
    ['authorGroup.officialFor', 'in', homeFirst.slice(0, MAX_ALTERNATIVES)],
  ]);
}

/** Also those whose readers the person no longer belongs to, as after a move. */
export function ownPostsSource(user: User): Source<Post> {
  return newestPosts(
    memberAudiences(user),
    [
      ['authorUserId', '==', user.id],
      ['agendaOnly', '==', false],
    ],
    {
      orMatching: [
        ['authorGroupId', '==', null],
        ['visibility', 'in', ['municipality', 'region', 'groups']],
      ],
    },
  );
}

export function postSource(postId: string): Source<Post> {
  return documentSource<Post>('posts', postId, postIn);
}

export function ownAnswersSource(userId: string): Source<OwnAnswers & Identified> {
  return documentSource<OwnAnswers>('ownAnswers', userId);
}

export function savePost(input: PostInput): Promise<SaveResult> {
  return call('savePost', input);
}

export function markPost(postId: string, mark: string): Promise<void> {
  return call('markPost', { postId, mark });
}

export function deletePost(postId: string): Promise<void> {
  return call('deletePost', { postId });
}

export function thankPost(postId: string, thanks: boolean): Promise<void> {
  return call('thankPost', { postId, thanks });
}
