import { create } from 'zustand';
import type { EventPost } from '@/domain/events/eventPost';

/** The event for which the app asks who is coming. One sheet serves all cards, which lists recycle. */
export const usePartyQuestion = create<{ post: EventPost | null }>(() => ({ post: null }));

export function askWhoIsComing(post: EventPost | null): void {
  usePartyQuestion.setState({ post });
}
