import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Seal } from '@/components/groups/Seal';
import { AuthorLine } from '@/components/people/AuthorLine';
import { StatusPill } from '@/components/ui/StatusPill';
import { isForGroups } from '@/domain/accounts/audiences';
import { dotted } from '@/domain/dotted';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { teamLabel } from '@/lib/i18n/readers';
import { cardOf } from './cards';

interface Props {
  post: Post;
  /** A card names the type here. A page has it in its header. */
  showsType?: boolean;
}

export function PostHeading({ post, showsType }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { authorGroup, municipalityName: municipality } = post;

  function place(): string {
    if (isForGroups(post.visibility)) {
      const names = post.groupIds.flatMap((groupId) => user.groups[groupId]?.name ?? []);
      const readers = teamLabel(user, post) ?? t('composer.visibilities.groupInternal');
      return dotted(readers, !authorGroup && names.join(', '));
    }
    return post.visibility === 'region' ? municipality : t('posts.onlyIn', { municipality });
  }

  return (
    <AuthorLine
      of={post}
      place={place()}
      trailing={authorGroup?.officialFor ? <Seal /> : showsType && <TypePill type={post.type} />}
    />
  );
}

function TypePill({ type }: { type: Post['type'] }): ReactElement {
  const { look, name } = cardOf(type);
  return <StatusPill {...look} label={name()} />;
}
