import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import type { MarketPost } from '@/domain/market/market';
import { useTheme } from '@/hooks/ui/useTheme';
import { priceText, stateName } from '@/lib/i18n/market';
import { trustedMediaUrl } from '@/lib/media';
import { openPost } from '@/lib/navigation';
import { CATEGORY_ICONS } from './categories';
import { ItemBadges } from './ItemBadges';
import { ITEM_TYPES } from './looks';

export const ItemTile = memo(function ItemTile({ post }: { post: MarketPost }): ReactElement {
  const { t } = useTranslation();
  const { tint } = useTheme().tones.primary;
  const { market } = post;

  const picture = trustedMediaUrl(post.imageUrls[0]);
  const state = market.state !== 'available' && stateName(post, market);

  return (
    <Card role="article" style={styles.tile}>
      <Tappable
        role="link"
        label={dotted(
          post.title,
          ITEM_TYPES[post.type].name(),
          market.forLending && t('market.forLending'),
          priceText(market),
          state,
        )}
        details={dotted(post.authorGroup?.name, post.municipalityName)}
        onPress={() => openPost(post.id)}
      >
        <View style={[styles.picture, { backgroundColor: tint }]}>
          <Icon name={CATEGORY_ICONS[market.category]} size={44} tone="primary" />
          {picture !== undefined && (
            <Image
              source={picture}
              recyclingKey={picture}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.badges}>
            <ItemBadges post={post} item={market} />
          </View>
        </View>
        <Column style={styles.texts}>
          <Text variant="strong" tone={market.isFree ? 'success' : undefined}>
            {priceText(market)}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {post.title}
          </Text>
          {post.authorGroup && (
            <Text variant="caption" tone="quiet" bold numberOfLines={1}>
              {post.authorGroup.name}
            </Text>
          )}
          <Text variant="caption" tone="quiet" numberOfLines={1}>
            {post.municipalityName}
          </Text>
        </Column>
      </Tappable>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0 },
  picture: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  badges: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  texts: { padding: 12 },
});
