import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Byline } from '@/domain/byline';
import { dotted } from '@/domain/dotted';
import { groupLink } from '@/domain/groups/group';
import type { BasePost } from '@/domain/postBase/basePost';
import { useNow } from '@/hooks/ui/useNow';
import { formatAge } from '@/lib/i18n/dates';
import { guestLabel, nameOf } from '@/lib/i18n/names';
import { trustedMediaUrl } from '@/lib/media';
import { profileLink } from '@/lib/navigation';

interface Props {
  of: Byline &
    Pick<BasePost, 'createdAt' | 'updatedAt'> &
    Partial<Pick<BasePost, 'authorGroupId' | 'authorGroup'>>;
  place?: string;
  trailing?: ReactNode;
}

/** Who wrote something, where and when. */
export function AuthorLine({ of, place, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { authorGroup: group, authorGroupId: groupId } = of;
  const name = nameOf(of);
  const wasEdited = of.updatedAt > of.createdAt;
  const facts = dotted(
    !group && guestLabel(of),
    place,
    formatAge(of.createdAt, now),
    wasEdited && t('posts.edited'),
  );
  const link = groupId ? groupLink(groupId) : of.authorUserId && profileLink(of.authorUserId);
  const author = (
    <Row>
      <Decoration>
        <Avatar
          name={name}
          uri={trustedMediaUrl(group ? group.portraitImageUrl : of.authorPhotoUrl)}
          size={40}
        />
      </Decoration>
      <Column grow>
        <Text variant="small" bold>
          {name}
        </Text>
        <Text variant="caption" tone="quiet">
          {facts}
        </Text>
      </Column>
    </Row>
  );
  return (
    <Row wrap>
      {link ? (
        <Tappable
          role="link"
          label={name}
          details={facts}
          onPress={() => router.navigate(link)}
          style={styles.author}
        >
          {author}
        </Tappable>
      ) : (
        <Column style={styles.author}>{author}</Column>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  // In less room than this, the trailing element wraps to a line of its own.
  author: { flexGrow: 1, flexShrink: 1, flexBasis: 190, justifyContent: 'center' },
});
