import type { Post } from '@/domain/posts/post';
import type { MigrationStep } from '../step';

/** In version 1, marking a post for the website promised that only its title and text are public. */
export const privatePictures: MigrationStep = {
  name: 'privatePictures',
  collections: {
    posts({ onWebsite, imageUrls, hasPrivatePictures }: Post, { tx, ref }) {
      if (hasPrivatePictures || !onWebsite || imageUrls.length === 0) return;
      tx.update(ref, { hasPrivatePictures: true });
    },
  },
};
