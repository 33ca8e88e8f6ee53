import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatMoment } from '@/lib/i18n/dates';
import type { DayProps } from './DayBox';

const MAX_DOTS = 3;
/** Any larger, and the numbers of a week would run into each other. */
const MAX_TEXT_SCALE = 1.6;

export function DayCell({ day, entries, isToday, isChosen, onPress }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { primary, onPrimary, tones } = useTheme();
  const eventCount = entries.length;
  const dot = [styles.dot, { backgroundColor: isChosen ? onPrimary : tones.warm.text }];
  return (
    <Tappable
      label={dotted(formatMoment(day, 'longDay'), t('events.count', { count: eventCount }))}
      // Not aria-selected, which a phone allows on a button and the web does not.
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
      style={[
        styles.cell,
        isToday && { backgroundColor: tones.primary.tint },
        isChosen && { backgroundColor: primary },
      ]}
    >
      <Text
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        tone={isChosen ? 'onPrimary' : undefined}
        bold={isToday || eventCount > 0}
      >
        {formatMoment(day, 'dayOfMonth')}
      </Text>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(eventCount, MAX_DOTS) }, (_, index) => (
          <View key={index} style={dot} />
        ))}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  dots: { flexDirection: 'row', gap: 2, height: 6 },
  dot: { width: 6, borderRadius: radius.full },
});
