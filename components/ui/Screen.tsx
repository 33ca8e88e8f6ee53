import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';
import { useBottomBars } from '@/hooks/ui/useBottomClearance';
import { useTheme } from '@/hooks/ui/useTheme';
import { AboveKeyboard } from './AboveKeyboard';
import { Column } from './Column';
import { Header, type HeaderProps } from './Header';

const FOOTER_PADDING = 12;

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, footer, ...header }: Props): ReactElement {
  const theme = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomBars();

  return (
    <AboveKeyboard
      // The keyboard covers the home bar, so the footer needs no room for it then.
      spare={footer ? bottom - FOOTER_PADDING : 0}
      style={[
        styles.screen,
        {
          backgroundColor: theme.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <View role="main" style={styles.column}>
        <Header {...header} />
        <Column grow>{children}</Column>
        {!!footer && (
          <Column
            gap="sm"
            style={[styles.footer, { borderColor: theme.border, paddingBottom: bottom }]}
          >
            {footer}
          </Column>
        )}
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.column },
  footer: { paddingHorizontal: spacing.md, paddingTop: FOOTER_PADDING, borderTopWidth: 1 },
});
