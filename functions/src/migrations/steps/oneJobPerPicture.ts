import type { MigrationStep } from '../step';

interface OldJob {
  kind: string;
  state: { urls: string[] };
}

export const oneJobPerPicture: MigrationStep = {
  name: 'oneJobPerPicture',
  collections: {
    jobs(job: OldJob, { tx, ref }) {
      if (job.kind !== 'removePictures') return;
      tx.delete(ref);
      for (const [index, url] of job.state.urls.entries()) {
        const removal = { ...job, kind: 'removePicture', state: { url } };
        tx.set(ref.parent.doc(`${ref.id}-${index}`), removal);
      }
    },
  },
};
