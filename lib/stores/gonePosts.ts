import { create } from 'zustand';

/** The last post that turned out to be gone. Search results are no live list, and learn of it here. */
export const useGonePost = create<{ postId: string | null }>(() => ({ postId: null }));

export function notePostGone(postId: string): void {
  useGonePost.setState({ postId });
}
