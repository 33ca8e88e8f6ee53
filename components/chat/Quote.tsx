import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { inkOf, spacing, type TextTone } from '@/constants/theme';
import type { Preview } from '@/domain/chat/thread';
import { useBlockedIds } from '@/hooks/people/useBlockedIds';
import { useTheme } from '@/hooks/ui/useTheme';
import { wordsOf } from '@/lib/i18n/chat';
import { nameOf } from '@/lib/i18n/names';

export function Quote({
  quote,
  tone = 'quiet',
}: {
  quote: Preview;
  tone?: TextTone;
}): ReactElement {
  const { t } = useTranslation();
  const isBlocked = useBlockedIds().includes(quote.authorUserId ?? '');
  return (
    <Column grow style={[styles.quote, { borderColor: inkOf(useTheme(), tone) }]}>
      <Text variant="caption" tone={tone} bold>
        {nameOf(quote)}
      </Text>
      <Text variant="small" tone={tone} numberOfLines={2}>
        {isBlocked ? t('chat.folded') : wordsOf(quote)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexBasis: 'auto',
    borderLeftWidth: 3,
    paddingLeft: spacing.sm,
    marginBottom: spacing.xs,
  },
});
