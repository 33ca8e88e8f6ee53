import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { isForGroups } from '@/domain/accounts/audiences';
import { fullName } from '@/domain/accounts/user';
import { homeOfAuthor, mayWriteInPublic } from '@/domain/posts/addressing';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { usualReadersOf } from '@/lib/outboxes/lastChoices';
import { groupOptions } from './groupOptions';

export function AuthorField({ control }: ComposerPart): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const author = useField(control, 'authorGroupId');
  const target = useField(control, 'municipalityId');
  const visibility = useField(control, 'visibility');
  const team = useField(control, 'teamId');
  const forumId = useWatch({ control, name: 'forumId' });
  const groups = groupOptions(user, 'postAsGroup').filter(
    ({ value }) => !forumId || value === forumId,
  );
  if (groups.length === 0 && author.value === null) return null;

  function choose(groupId: string | null): void {
    target.onChange(homeOfAuthor(user, groupId));
    author.onChange(groupId);
    const wasChosen =
      !!forumId || visibility.value !== usualReadersOf(user, author.value).visibility;
    const isAllowed = mayWriteInPublic(user, groupId) || isForGroups(visibility.value);
    if (wasChosen && isAllowed) return;
    const usual = usualReadersOf(user, groupId);
    visibility.onChange(usual.visibility);
    team.onChange(usual.teamId);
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
