import { reachesBeyond } from '../accounts/audiences';
import { mapVersions, type Merge, type Versions } from '../merge';
import { baseInputOf, pickBaseFields } from '../postBase/input';
import { postInput, type PostInput } from './calls';
import { definitionOf } from './definitions';
import type { KnownPost } from './post';

/** The input that would save the post as it is. */
export function savedInputOf(post: KnownPost): PostInput {
  return { ...baseInputOf(post), type: post.type, ...definitionOf(post.type).savedInput(post) };
}

/** The edit as it would have been made on the stored post. */
export function mergedPost(versions: Versions<PostInput>, merge: Merge): PostInput {
  // Tidied alike, so that a space which saving takes away is no change.
  const tidied = mapVersions(versions, (version) => postInput.safeParse(version).data ?? version);
  const { stored } = tidied;
  const base = completed(tidied.base, stored);
  const edited = completed(tidied.edited, base);
  // What was written for members must not get out unasked, so its readers count as a change.
  const hasWidened = reachesBeyond(stored, edited) && !reachesBeyond(base, edited);
  const seen = hasWidened ? { ...base, groupIds: [], municipalityId: null } : base;
  const { imageUrls, documents, ...common } = pickBaseFields(
    merge.fieldsOf({ base: seen, edited, stored }),
  );
  // A file that was taken out meanwhile has left the media store.
  const isGone = (url: string): boolean => holdsFile(base, url) && !holdsFile(stored, url);
  return {
    ...edited,
    ...common,
    imageUrls: imageUrls?.filter((url) => !isGone(url)),
    documents: documents?.filter(({ url }) => !isGone(url)),
    ...definitionOf(stored.type).mergedInput({ base, edited, stored }, merge),
  };
}

function holdsFile({ imageUrls, documents }: PostInput, url: string): boolean {
  return !!imageUrls?.includes(url) || !!documents?.some((one) => one.url === url);
}

/** What an input leaves out stays as it was. */
function completed(input: PostInput, before: PostInput): PostInput {
  return {
    ...input,
    imageUrls: input.imageUrls ?? before.imageUrls,
    documents: input.documents ?? before.documents,
    schedule: input.schedule ?? before.schedule,
    noComments: input.noComments ?? before.noComments,
    onWebsite: input.onWebsite ?? before.onWebsite,
    municipalityId: input.municipalityId ?? before.municipalityId,
    groupIds: input.groupIds ?? before.groupIds,
    teamId: input.teamId ?? before.teamId,
  };
}
