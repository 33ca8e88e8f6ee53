import { type WebsiteLinks } from '@/domain/website/calls';

import { call } from './call';

export function websiteLinks(groupId: string, rotate: boolean): Promise<WebsiteLinks> {
  return call('websiteLinks', { groupId, rotate });
}
