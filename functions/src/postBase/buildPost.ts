import { audiencesOfPost, EVERYONE, type BasePost } from '@/domain/postBase/basePost';
import { addressingOf, suitsWebsite } from '@/domain/posts/addressing';
import { definitionOf } from '@/domain/posts/definitions';
import { forumToPinIn } from '@/domain/posts/pins';
import { sectionOf, type Post } from '@/domain/posts/post';
import { revisedPublication } from '@/domain/posts/publication';
import { municipalityName } from '@/domain/regions';
import type { SaveContext } from './postArea';

/** The post as it will be stored. An edit changes only what its author can type. */
export function buildPost<P extends Post>({
  input,
  before,
  model,
  author,
  region,
  user,
  now,
  heldWith,
}: SaveContext<P>): P {
  const section = sectionOf(input.type);
  const lasting = before ?? {
    ...author,
    id: input.id,
    section,
    type: input.type,
    inFeed: section === 'feed',
    inHelp: section === 'help',
    listedFor: EVERYONE,
    agendaOnly: false,
    status: 'published' as const,
    commentCount: 0,
    thanksCount: 0,
    sendIds: [],
    // As old as its model, so that a series keeps its place in the feed.
    createdAt: model?.createdAt ?? now,
    ...(model?.hasPrivatePictures && { hasPrivatePictures: true as const }),
  };
  const addressing = addressingOf(input, before, { user, region });
  const hold = heldWith &&
    lasting.status !== 'hidden' && { status: 'hidden' as const, hiddenWith: heldWith };
  const placed = { ...lasting, ...addressing, ...revisedPublication(input, before, now), ...hold };
  const documents = input.documents ?? before?.documents ?? [];
  const documentUrls = documents.map(({ url }) => url);
  const post: BasePost = {
    ...placed,
    audiences: audiencesOfPost(placed),
    municipalityName: municipalityName(region, addressing.municipalityId),
    onWebsite: suitsWebsite(addressing) && (input.onWebsite ?? before?.onWebsite ?? false),
    title: input.title,
    body: input.body,
    imageUrls: input.imageUrls ?? before?.imageUrls ?? [],
    ...((documents.length > 0 || before?.documents) && { documents, documentUrls }),
    updatedAt: model?.updatedAt ?? now,
  };
  if (post.pinnedIn !== forumToPinIn(post)) delete post.pinnedIn;
  if (!post.onWebsite) delete post.hasPrivatePictures;
  return { ...post, ...definitionOf(input.type).revise(input, before, now) } as P;
}
