import type { Translator } from '../i18n/translator';
import type { BasePost } from '../postBase/basePost';
import { plainDefinition } from '../postBase/definition';
import type { PublicDetails } from '../postBase/publicDetails';

export type HelpPost = BasePost<'helpSeek' | 'helpOffer'>;

export const helpDefinition = {
  ...plainDefinition,
  publicDetails: ({ type, status }: HelpPost, { t }: Translator): PublicDetails => ({
    labels: [
      t(type === 'helpSeek' ? 'help.seek.name' : 'help.offer.name'),
      status === 'closed' && t('help.settled'),
    ],
  }),
  marked(_: HelpPost, mark: string): Partial<HelpPost> | undefined {
    if (mark === 'open') return { status: 'published' };
    return mark === 'settled' ? { status: 'closed' } : undefined;
  },
  isSettled: ({ status }: HelpPost): boolean => status === 'closed',
};

/** Further requests of one person within a day are posted, but notify nobody. */
export const ANNOUNCED_REQUESTS_A_DAY = 3;
