import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRows } from '@/components/lists/NoRows';
import { Field } from '@/components/ui/Field';
import type { Target } from '@/domain/moderation/report';
import { useTargetPreview } from '@/hooks/moderation/useTargetPreview';
import { EvidenceCard } from './EvidenceCard';

/** The copy that a report on the target sends along. */
export function TargetCopy({ target }: { target: Target }): ReactElement {
  const { t } = useTranslation();
  const { data, ...loading } = useTargetPreview(target);
  if (!data?.evidence) return <NoRows of={loading} skeleton="row" />;
  return (
    <Field label={t('reports.sentAlong')}>
      <EvidenceCard evidence={data.evidence} note={data.authorName} />
    </Field>
  );
}
