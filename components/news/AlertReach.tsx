import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/domain/dotted';
import { lastOfEachKind } from '@/domain/notifications/reach';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { alertReachSource } from '@/lib/api/alerts';
import { formatMoment } from '@/lib/i18n/dates';

/** For an alert's editors. The numbers rise while it goes out. */
export function AlertReach({ postId }: { postId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: reach } = useLiveDocument(alertReachSource(postId));
  if (!reach) return null;
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label" tone="quiet">
        {t('official.reach.title')}
      </Text>
      {lastOfEachKind(reach).map(({ kind, sentAt, residents, phones }) => (
        <Column key={kind}>
          <Text variant="small" tone="quiet">
            {dotted(t(`official.reach.${kind}`), formatMoment(sentAt, 'dayAndTime'))}
          </Text>
          <Text variant="strong">
            {dotted(
              t('official.reach.residents', { count: residents }),
              t('official.reach.phones', { count: phones }),
            )}
          </Text>
        </Column>
      ))}
      <Text variant="small" tone="quiet">
        {t('official.reach.hint')}
      </Text>
    </Card>
  );
}
