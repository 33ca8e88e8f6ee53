import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, type SkeletonShape } from '@/components/ui/Skeleton';
import type { EmptyStateProps } from '@/constants/ui';
import type { Loading } from '@/hooks/lists/useLiveList';
import { useNetwork } from '@/lib/device/network';
import { Gone } from './Gone';

interface Props {
  of: Loading;
  skeleton?: SkeletonShape;
  /** Left out for a document, whose absence means that it is gone. */
  empty?: EmptyStateProps;
}

/** What stands in for a list or a document: loading, failed, gone or empty. */
export function NoRows({ of, skeleton = 'card', empty }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useNetwork((network) => network.online);
  if (of.status === 'denied') return <Gone />;
  if (empty && of.known) return <EmptyState {...empty} />;
  // Only the server can say "gone": the cache also drops a document that left one list.
  if (!empty && of.status === 'live') return <Gone />;
  if (online && of.status !== 'reconnecting') return <Skeleton shape={skeleton} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t(online ? 'lists.failed' : 'lists.offline')}
      hint={t('lists.failedHint')}
      action={{ label: t('kit.retry'), onPress: of.refresh }}
    />
  );
}
