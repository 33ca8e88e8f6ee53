import { revisedPoll } from '@/domain/polls/poll';
import type { PostDetails } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';

import type { Saving } from './saving';

/** The part of a post that depends on its type. */
export function detailsOf({ input, before, now }: Saving): PostDetails {
  switch (input.type) {
    case 'poll':
      refuseUnless(input.poll, 'invalidInput');
      return { poll: revisedPoll(input.poll, before?.poll, now) };
    default:
      return {};
  }
}
