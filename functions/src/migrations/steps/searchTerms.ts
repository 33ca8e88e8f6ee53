import { fullName, type Profile } from '@/domain/accounts/user';
import type { Group } from '@/domain/groups/group';
import { termsOf } from '@/domain/searchTerms';
import { posts } from '../../core/collections';
import { scheduleOnce } from '../../core/jobs';
import { indexInSteps, indexPost } from '../../search/entries';
import type { MigrationStep } from '../step';

/** Version 1 had an entry `{searchId}:{audience}` for each audience, with the beginnings of words. */
interface OldEntry {
  postId: string;
  audience?: string;
  prefixes: string[];
}

/** A page of entries with more prefixes would not fit into a commit, so a job replaces each. */
const LARGE_ENTRY = 500;

/** Makes posts, groups and people findable by parts of words. */
export const searchTerms: MigrationStep = {
  name: 'searchTerms',
  pageSize: 30,
  collections: {
    groups({ name, nameTerms }: Group, { tx, ref }) {
      if (!nameTerms) tx.update(ref, { nameTerms: termsOf(name) });
    },
    profiles(profile: Profile, { tx, ref }) {
      if (!profile.nameTerms) tx.update(ref, { nameTerms: termsOf(fullName(profile)) });
    },
    async searchEntries({ postId, audience, prefixes }: OldEntry, { tx, ref }) {
      if (!audience) return;
      const searchId = ref.id.slice(0, -`:${audience}`.length);
      const post = await tx.get(posts().doc(postId));
      if (post && prefixes.length > LARGE_ENTRY)
        return scheduleOnce(tx, indexInSteps, { postId, searchId }, 0);
      tx.delete(ref);
      if (post) indexPost(post, { tx }, searchId);
    },
  },
};
