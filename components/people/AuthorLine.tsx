import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Byline } from '@/domain/accounts/user';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/lib/i18n/dates';
import { dotted } from '@/lib/i18n/dotted';
import { storePicture } from '@/lib/media';

interface Props {
  of: Byline & { createdAt: number; updatedAt: number };
  place?: string;
  trailing?: ReactNode;
}

/** Who wrote something, where and when. */
export function AuthorLine({ of, place, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const name = of.authorName ?? t('posts.formerMember');
  const wasEdited = of.updatedAt > of.createdAt;
  return (
    <Row>
      <Avatar name={name} uri={storePicture(of.authorPhotoUrl)} size={40} />
      <Column grow>
        <Text variant="small" bold>
          {name}
        </Text>
        <Text variant="caption" tone="quiet">
          {dotted(place, formatAge(of.createdAt, now), wasEdited && t('posts.edited'))}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
