import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardOf } from '@/components/posts/cards';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { pinnedPostsSource } from '@/lib/api/pins';
import { openPost } from '@/lib/navigation';

/** Rows rather than cards, so that three of them leave room for what is new. */
export function PinnedPosts({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { rows } = useLiveList(pinnedPostsSource(groupId));
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={t('pins.pinned')} style={styles.pins}>
      <MenuCard>
        {rows.map(({ id, type, title }) => (
          <MenuRow
            key={id}
            icon="pin"
            label={title}
            hint={dotted(t('pins.pinned'), cardOf(type).name())}
            onPress={() => openPost(id)}
          />
        ))}
      </MenuCard>
    </View>
  );
}

const styles = StyleSheet.create({ pins: { marginVertical: spacing.sm } });
