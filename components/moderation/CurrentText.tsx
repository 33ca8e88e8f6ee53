import { dequal } from 'dequal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Fact } from '@/components/ui/Fact';
import type { TargetPreview } from '@/domain/moderation/calls';
import type { Case } from '@/domain/moderation/case';
import type { Report } from '@/domain/moderation/report';
import type { LiveDocument } from '@/hooks/lists/useLiveDocument';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNarrowedList } from '@/hooks/lists/useNarrowedList';
import { reportsSource } from '@/lib/api/moderation';
import { EvidenceCard } from './EvidenceCard';

interface Props {
  of: Case;
  preview: LiveDocument<TargetPreview>;
}

/** A report of what is hidden already has none. */
const hasCopy = ({ evidence }: Report): boolean => evidence.title + evidence.body !== '';

/** What the case's text says now, unless the latest report below shows just that. */
export function CurrentText({ of, preview }: Props): ReactElement | null {
  const { t } = useTranslation();
  const reports = useNarrowedList(useLiveList(reportsSource(of.id)), hasCopy, 1);
  const reported = reports.rows[0]?.evidence;
  if (preview.status === 'reconnecting') {
    const retry = { label: t('kit.retry'), onPress: preview.refresh };
    return (
      <Banner
        tone="warm"
        icon="cloud-offline-outline"
        title={t('moderation.noPreview')}
        action={retry}
      />
    );
  }
  if (!preview.data || !reports.known) return null;

  const { evidence } = preview.data;
  if (!evidence) return <Fact icon="trash-outline" text={t('moderation.deleted')} />;
  if (dequal(evidence, reported)) return <Fact icon="checkmark" text={t('moderation.unchanged')} />;
  return (
    <>
      {reported && <Banner tone="warm" icon="create-outline" title={t('moderation.edited')} />}
      <EvidenceCard evidence={evidence} note={t('moderation.asNow')} />
    </>
  );
}
