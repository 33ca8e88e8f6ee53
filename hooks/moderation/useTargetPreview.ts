import { useCallback } from 'react';
import type { TargetPreview } from '@/domain/moderation/calls';
import type { Target } from '@/domain/moderation/report';
import type { LiveDocument } from '@/hooks/lists/useLiveDocument';
import { useRequest } from '@/hooks/lists/useRequest';
import { previewTarget } from '@/lib/api/moderation';

/** The target as the server has it when the screen opens. It never changes under the reader's eyes. */
export function useTargetPreview({ targetType, targetId }: Target): LiveDocument<TargetPreview> {
  return useRequest(
    useCallback(() => previewTarget({ targetType, targetId }), [targetType, targetId]),
  );
}
