import { savedInputOf } from '@/domain/posts/edit';
import { posts } from '@/functions/src/core/collections';
import { savePost } from '@/functions/src/posts/savePost';

export const storedPost = async ({ id }) => (await posts().doc(id).get()).data();

/** Opens the post for editing now. The result saves an edit of that version, whenever it is called. */
export async function startEdit(editor, post) {
  const base = savedInputOf(await storedPost(post));
  return ({ event, ...fields }) =>
    editor.call(savePost, {
      ...base,
      ...fields,
      ...(event && { event: { ...base.event, ...event } }),
      base,
    });
}

export const edit = async (editor, post, changes) => (await startEdit(editor, post))(changes);

/** As a script written for 1.1.0 edits: with no `base`. */
export async function overwrite(editor, post, { event, ...fields }) {
  const input = savedInputOf(await storedPost(post));
  await editor.call(savePost, { ...input, ...fields, event: { ...input.event, ...event } });
}
