import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { meaningOf } from '@/domain/posts/addressing';
import type { ComposerPart } from '@/hooks/useComposer';

/** Stands by the button, which can be pressed without scrolling to the choice of readers. */
export function ReadersLine({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const [visibility, authorGroupId] = useWatch({ control, name: ['visibility', 'authorGroupId'] });
  const readers = t(`composer.visibilities.${meaningOf(visibility, authorGroupId)}`);
  return (
    <Text variant="caption" tone="quiet" bold centered>
      {t('composer.visibleTo', { readers })}
    </Text>
  );
}
