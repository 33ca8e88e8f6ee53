import { thankPostCall } from '@/domain/thanks/thanks';

import { call } from './call';

export function thankPost(postId: string, thanks: boolean): Promise<void> {
  return call(thankPostCall, { postId, thanks });
}
