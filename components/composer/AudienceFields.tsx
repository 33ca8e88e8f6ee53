import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiChoiceChips } from '@/components/ui/MultiChoiceChips';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { groupOptions } from './groupOptions';
import { VisibilityField } from './VisibilityField';

export function AudienceFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [visibility, authorGroupId] = useWatch({ control, name: ['visibility', 'authorGroupId'] });
  const groupIds = useField(control, 'groupIds');

  return (
    <>
      <VisibilityField control={control} />
      {visibility === 'groups' && authorGroupId === null && (
        <MultiChoiceChips
          label={t('composer.groups')}
          {...groupIds}
          options={groupOptions(user, 'takePart')}
          value={groupIds.value.filter((id) => id in user.groups)}
        />
      )}
    </>
  );
}
