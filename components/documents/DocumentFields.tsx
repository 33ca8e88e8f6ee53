import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { MenuCard } from '@/components/ui/MenuCard';
import { DOCUMENT_LIMITS } from '@/domain/documents';
import type { Attachments } from '@/hooks/documents/useAttachments';
import { DocumentRow } from './DocumentRow';

export function DocumentFields(attachments: Attachments): ReactElement | null {
  const { t } = useTranslation();
  const { isAvailable, documents, problem, busy, pick, remove } = attachments;
  const { count: limit, megabytes } = DOCUMENT_LIMITS;
  if (!isAvailable && documents.length === 0) return null;

  return (
    <Field
      label={t('documents.label')}
      hint={t('documents.hint', { limit, megabytes })}
      error={problem}
    >
      {documents.length > 0 && (
        <MenuCard>
          {documents.map((one) => (
            <DocumentRow
              key={one.path ?? one.url}
              document={one}
              trailing={
                <IconButton
                  icon="close"
                  label={t('documents.remove', { name: one.name })}
                  onPress={() => remove(one)}
                />
              }
            />
          ))}
        </MenuCard>
      )}
      {isAvailable && documents.length < limit && (
        <Button
          variant="secondary"
          icon="attach"
          label={t('documents.add')}
          busy={busy}
          onPress={pick}
        />
      )}
    </Field>
  );
}
