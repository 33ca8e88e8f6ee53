import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { viewOf } from '@/components/posts/views';
import { Text } from '@/components/ui/Text';
import { isForGroups } from '@/domain/accounts/audiences';
import { dotted } from '@/domain/dotted';
import { meaningOf } from '@/domain/posts/addressing';
import type { PostForm } from '@/domain/posts/form';
import { useAccount } from '@/hooks/account/useAccount';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { teamLabel } from '@/lib/i18n/readers';

/** Stands by the button, which can be pressed without scrolling to the choice of author and readers. */
export function ReadersLine({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { user } = account;
  const form = useWatch({ control }) as PostForm;
  const { visibility, authorGroupId, groupIds, teamId } = form;
  const isHidden = form.original?.status === 'hidden';
  const warning = !isHidden && viewOf(form.type).warning?.(form, account);
  const author = user.groups[authorGroupId ?? '']?.name;
  const group = author ?? groupIds.flatMap((id) => user.groups[id]?.name ?? []).join(', ');
  const readers =
    teamLabel(user, { visibility, teamId }) ??
    (isForGroups(visibility) && visibility !== 'team' && group
      ? t('composer.membersOf', { group })
      : t(`composer.visibilities.${meaningOf(visibility, authorGroupId)}`));
  const reach = isHidden
    ? t('decisions.nobodyIsTold')
    : dotted(author && t('composer.from', { author }), t('composer.visibleTo', { readers }));
  return (
    <Text variant="caption" tone={warning ? 'danger' : 'quiet'} bold centered>
      {warning || reach}
    </Text>
  );
}
