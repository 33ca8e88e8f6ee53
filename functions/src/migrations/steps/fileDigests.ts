import { FieldValue } from 'firebase-admin/firestore';
import { isImported, type EventPost } from '@/domain/events/eventPost';
import type { FileDigests } from '@/domain/events/origin';
import { contentOf, digestsOf } from '../../calendarImport/edits';
import { keyOf } from '../../calendarImport/reader/identity';
import type { MigrationStep } from '../step';

type OldPost = EventPost & { fileTexts?: [description: string, place: string] };

/** Version 1 knew the file's title and start only as one digest, which an edit of either breaks. */
export const fileDigests: MigrationStep = {
  name: 'fileDigests',
  collections: {
    posts({ fileTexts, ...post }: OldPost, { tx, ref }) {
      if (post.fileDigests || !isImported(post)) return;
      const { origin, event } = post;
      const stored = digestsOf(contentOf(post));
      const fileTitle = post.title === post.authorGroup?.name ? '' : post.title;
      const isAsInFile = origin.likeness === keyOf(fileTitle, event.startsAt);
      const digests: FileDigests = {
        title: isAsInFile ? stored.title : null,
        time: isAsInFile && origin.endsAt === event.endsAt ? stored.time : null,
        description: fileTexts?.[0] ?? (post.sendIds.length === 0 ? stored.description : null),
        place: fileTexts?.[1] ?? (post.sendIds.length === 0 ? stored.place : null),
      };
      tx.update(ref, { fileDigests: digests, fileTexts: FieldValue.delete() });
    },
  },
};
