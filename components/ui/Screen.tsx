import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';
import { ListPaneContext } from '@/hooks/navigation/useDetailLink';
import { useBottomBars } from '@/hooks/ui/useBottomClearance';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useTheme } from '@/hooks/ui/useTheme';
import { AboveKeyboard } from './AboveKeyboard';
import { Column } from './Column';
import { Header, type HeaderProps } from './Header';

const FOOTER_PADDING = 12;

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes more of a wide window than a column of text would. */
  wide?: boolean;
}

export function Screen({ children, footer, wide, ...header }: Props): ReactElement {
  const theme = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomBars();
  const atDesk = wide ? sizes.wideColumn : sizes.deskColumn;
  const maxWidth = useIsWide() ? atDesk : sizes.column;
  const role = useContext(ListPaneContext) ? 'complementary' : 'main';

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
      <View role={role} style={[styles.column, { maxWidth }]}>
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
  column: { flex: 1, alignSelf: 'center', width: '100%' },
  footer: { paddingHorizontal: spacing.md, paddingTop: FOOTER_PADDING, borderTopWidth: 1 },
});
