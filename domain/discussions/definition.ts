import type { BasePost } from '../postBase/basePost';
import { plainDefinition } from '../postBase/definition';

export type DiscussionPost = BasePost<'discussion'>;

export const discussionDefinition = plainDefinition;
