import type { BasePost } from '../postBase/basePost';
import { plainDefinition } from '../postBase/definition';

export type HelpPost = BasePost<'helpSeek' | 'helpOffer'>;

export const helpDefinition = {
  ...plainDefinition('help'),
  isSettled: ({ status }: HelpPost): boolean => status === 'closed',
};
