import { HOUR } from '@/domain/durations';
import type { PostInput } from '@/domain/posts/calls';
import { SERIES_LIMITS } from '@/domain/series/calls';

import type { ResidentContext } from '../core/callable';
import { spend } from '../core/rateLimit';

/** A series is dozens of posts, so it has a tighter limit than a post. */
export async function limitNewSeries(
  { repeat }: PostInput,
  { user, now }: ResidentContext,
): Promise<void> {
  if (!repeat) return;
  await spend([{ key: `series/${user.id}`, limit: SERIES_LIMITS.hourly, period: HOUR }], now);
}
