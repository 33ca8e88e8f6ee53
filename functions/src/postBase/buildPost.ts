import { audiencesOfPost } from '@/domain/accounts/audiences';
import { isUnderHelp } from '@/domain/events/eventPost';
import { addressingOf, suitsWebsite } from '@/domain/posts/addressing';
import { detailsOf } from '@/domain/posts/details';
import { SECTION_OF, type Post } from '@/domain/posts/post';
import { municipalityName } from '@/domain/regions';
import type { SaveContext } from './lifecycle';

/** The post as it will be stored. An edit changes only what its author can type. */
export function buildPost({ input, before, author, region, user, now }: SaveContext): Post {
  const section = SECTION_OF[input.type];
  const lasting = before ?? {
    ...author,
    id: input.id,
    section,
    type: input.type,
    inFeed: section === 'feed',
    agendaOnly: false,
    status: 'published' as const,
    commentCount: 0,
    thankerIds: [],
    sendIds: [],
    createdAt: now,
  };
  const addressing = addressingOf(input, before, { user, region });
  const details = detailsOf(input, before, now);
  return {
    ...lasting,
    ...addressing,
    ...details,
    inHelp: details.event ? isUnderHelp(details.event, before, now) : section === 'help',
    audiences: audiencesOfPost({ ...addressing, status: lasting.status }),
    municipalityName: municipalityName(region, addressing.municipalityId),
    onWebsite: suitsWebsite(addressing) && (input.onWebsite ?? before?.onWebsite ?? false),
    title: input.title,
    body: input.body,
    imageUrls: input.imageUrls ?? before?.imageUrls ?? [],
    updatedAt: now,
  };
}
