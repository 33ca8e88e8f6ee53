import { answerOptionsOf } from '@/domain/events/edit';
import type { PostForm } from '@/domain/posts/form';
import type { Draft } from './draft';
import { migrateEventEdit } from './eventEditsMigration';

/** One change of what the phone stores. Caches need none: those of an earlier step are dropped. */
interface FileMigration {
  /** A file records the last step that it has been through under this name, so it never changes. */
  name: string;
  /**
   * The new content of each file that changes, by its name without the folder: `account.json`, or
   * the drafts in `posts.json`, `comments.json` and `messages.json`. Each function declares the old
   * shape that it reads.
   */
  files: Record<string, (stored: never) => unknown>;
}

/** What leads from format 1 to today's shapes, in order. A new step goes last. */
export const FILE_MIGRATIONS: FileMigration[] = [
  {
    name: 'sessions',
    files: {
      // The server's first answer fills these in.
      'account.json': (account: { user: object }) => ({
        ...account,
        user: { phone: '', sessions: {}, activeAt: 0, ...account.user },
      }),
    },
  },
  {
    name: 'eventEdits',
    files: { 'posts.json': (drafts: Draft<PostForm>[]) => drafts.map(migrateEventEdit) },
  },
  {
    name: 'chosenDates',
    files: {
      // The composer used to show a date from the start, so an event's draft keeps the one it has.
      'posts.json': (drafts: Draft<PostForm>[]) =>
        drafts.map(({ content, ...draft }) => ({
          ...draft,
          content: { ...content, event: { ...content.event, hasDate: content.type === 'event' } },
        })),
    },
  },
  {
    name: 'answerOptions',
    files: {
      'posts.json': (drafts: Draft<PostForm>[]) =>
        drafts.map((draft) => {
          const event = { ...draft.content.event, ...answerOptionsOf({}) };
          return { ...draft, content: { ...draft.content, event } };
        }),
    },
  },
];
