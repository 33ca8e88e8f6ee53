import type { Target } from '@/domain/moderation/report';

/** Content is hidden and a person is suspended, so each has texts of its own. */
export function wordingFor({ targetType }: Target): 'content' | 'person' {
  return targetType === 'user' ? 'person' : 'content';
}
