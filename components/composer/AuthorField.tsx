import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { isForGroups } from '@/domain/accounts/audiences';
import { fullName } from '@/domain/accounts/user';
import { homeOfAuthor, mayWriteInPublic } from '@/domain/posts/addressing';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { groupOptions } from './groupOptions';

export function AuthorField({ control }: ComposerPart): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const author = useField(control, 'authorGroupId');
  const target = useField(control, 'municipalityId');
  const visibility = useField(control, 'visibility');
  const groups = groupOptions(user, 'postAsGroup');
  if (groups.length === 0 && author.value === null) return null;

  function choose(groupId: string | null): void {
    target.onChange(homeOfAuthor(user, groupId));
    author.onChange(groupId);
    if (!mayWriteInPublic(user, groupId) && !isForGroups(visibility.value))
      visibility.onChange('groups');
  }

  return (
    <ChoiceChips
      label={t('composer.author')}
      options={[{ value: null, label: fullName(user), icon: 'person-outline' }, ...groups]}
      {...author}
      onChange={choose}
    />
  );
}
