import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PictureGrid } from '@/components/ui/PictureGrid';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/domain/dotted';
import type { Evidence } from '@/domain/moderation/report';
import { trustedMediaUrl } from '@/lib/media';
import { openWebsite } from '@/lib/navigation';

interface Props extends PropsWithChildren {
  evidence: Evidence;
  /** Whose it is, or of which moment. */
  note: string | null;
}

/** Links stay plain text here, since they may be what was reported. */
export function EvidenceCard({ evidence, note, children }: Props): ReactElement {
  const { t } = useTranslation();
  const kind = t(`moderation.kinds.${evidence.kind}`);
  return (
    <Card role="article">
      <Text variant="label" tone="quiet">
        {dotted(kind, note)}
      </Text>
      {evidence.title !== '' && <Text variant="heading">{evidence.title}</Text>}
      {evidence.body !== '' && <Text>{evidence.body}</Text>}
      <PictureGrid uris={evidence.imageUrls.filter(trustedMediaUrl)} label={kind} />
      {evidence.documentUrls?.filter(trustedMediaUrl).map((url, index) => (
        <Button
          key={url}
          compact
          variant="secondary"
          icon="document-text-outline"
          label={t('documents.open', { number: index + 1 })}
          onPress={() => openWebsite(url)}
        />
      ))}
      {children}
    </Card>
  );
}
