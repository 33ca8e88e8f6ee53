import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MOST_FIXED_SCALE, sizes, spacing } from '@/constants/theme';
import { useIsCramped, useIsNarrow } from '@/hooks/ui/useIsCramped';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
  large?: boolean;
  /** For a name that must not be cut. It gets the full width below the buttons. */
  wholeTitle?: boolean;
}

export function Header({
  title,
  subtitle,
  actions,
  onBack,
  large = !onBack,
  wholeTitle,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  const largeVariant = isNarrow ? 'heading' : 'title';
  const compactVariant = useIsCramped() ? 'strong' : 'heading';
  const back = onBack && <IconButton icon="chevron-back" label={t('kit.back')} onPress={onBack} />;
  const buttons = (
    <Row
      wrap={wholeTitle}
      gap={isNarrow ? 'xs' : 'sm'}
      style={[styles.actions, wholeTitle && styles.wrapping]}
    >
      {actions}
    </Row>
  );
  const heading = !!title && (
    <Text
      role="heading"
      variant={large ? largeVariant : compactVariant}
      numberOfLines={wholeTitle ? undefined : 2}
      maxFontSizeMultiplier={MOST_FIXED_SCALE}
    >
      {title}
    </Text>
  );
  const quietLine = !!subtitle && (
    <Text variant="small" tone="quiet" maxFontSizeMultiplier={MOST_FIXED_SCALE}>
      {subtitle}
    </Text>
  );

  if (wholeTitle) {
    return (
      <Column gap="xs" style={styles.header}>
        <Row>
          {back}
          {buttons}
        </Row>
        {heading}
        {quietLine}
      </Column>
    );
  }

  if (!large) {
    return (
      <Row style={[styles.header, styles.compact]}>
        {back}
        <Column grow>
          {heading}
          {quietLine}
        </Column>
        {buttons}
      </Row>
    );
  }

  return (
    <Column style={styles.header}>
      <Row gap="xs" style={styles.titleRow}>
        <Row style={styles.title}>
          {back}
          {heading}
        </Row>
        {buttons}
      </Row>
      {quietLine}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingTop: 12, paddingBottom: spacing.sm },
  compact: { gap: 12 },
  // A title too long for its line moves under the buttons instead of breaking mid-word.
  titleRow: { flexWrap: 'wrap-reverse' },
  title: { gap: 12, maxWidth: '100%' },
  wrapping: { flexShrink: 1, justifyContent: 'flex-end' },
  actions: { marginLeft: 'auto', minHeight: sizes.target },
});
