import type { MigrationStep } from '../step';

/** The job that follows a post's deletion now takes several posts. */
export const postsClearedTogether: MigrationStep = {
  name: 'postsClearedTogether',
  collections: {
    jobs({ kind, state }: { kind: string; state: { postId: string } }, { tx, ref }) {
      if (kind !== 'clearUpAfterPost') return;
      tx.update(ref, { kind: 'clearUpAfterPosts', state: { postIds: [state.postId] } });
    },
  },
};
