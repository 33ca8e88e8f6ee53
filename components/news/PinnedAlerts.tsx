import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { isInForce, type AlertPost } from '@/domain/news/alert';
import { wordingIn } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNarrowedList } from '@/hooks/lists/useNarrowedList';
import { useNow } from '@/hooks/ui/useNow';
import { alertsSource } from '@/lib/api/alerts';
import { currentLanguage } from '@/lib/i18n';
import { openPost } from '@/lib/navigation';

export function PinnedAlerts(): ReactElement[] {
  const { t } = useTranslation();
  const now = useNow();
  const ofToday = useLiveList(alertsSource(useAccount().user, now));
  const isPinned = useCallback(({ alert }: AlertPost) => isInForce(alert, now), [now]);
  const { rows } = useNarrowedList(ofToday, isPinned, Infinity);

  return rows.map((post) => (
    <View key={post.id} style={styles.pinned}>
      <Banner
        tone="danger"
        icon="warning"
        title={dotted(t('official.alert'), wordingIn(currentLanguage(), post).title)}
        hint={post.authorGroup?.name}
        action={{ label: t('official.read'), onPress: () => openPost(post.id) }}
      />
    </View>
  ));
}

const styles = StyleSheet.create({ pinned: { marginVertical: spacing.xs } });
