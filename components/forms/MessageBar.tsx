import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { inputColors } from '@/components/ui/inputColors';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, sizes, spacing, typography } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { lengthOf, tidy } from '@/domain/text';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useTheme } from '@/hooks/ui/useTheme';

interface Props {
  label: string;
  value: string;
  limit: number;
  /** Where something else is sent along, such as a picture. */
  mayBeEmpty?: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The pill input with its round send button, for comments and chat. */
export function MessageBar({
  label,
  limit,
  mayBeEmpty,
  onSend,
  leading,
  ...input
}: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  const isCramped = useIsCramped();
  const isWide = useIsWide();
  const takesWholeLine = isCramped && input.value !== '';
  const used = lengthOf(tidy(input.value));
  const error = used > limit ? dotted(t('refusals.tooLong'), `${used}/${limit}`) : undefined;
  const maySend = (used > 0 || mayBeEmpty) && used <= limit;

  function send(): void {
    void selectionAsync();
    onSend();
  }

  /** At a desk Enter sends, and Shift+Enter starts a line. Only a browser reports the Shift key. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
    if (!isWide || key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    if (maySend) send();
  }

  return (
    <Column gap="xs">
      {error !== undefined && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
      <Row spread wrap={takesWholeLine}>
        {!takesWholeLine && leading}
        <TextInput
          {...input}
          multiline
          aria-label={label}
          placeholder={isCramped ? t('kit.write') : label}
          placeholderTextColor={theme.quiet}
          onKeyPress={sendOnEnter}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            takesWholeLine && styles.wholeLine,
            { color: theme.text },
            inputColors(theme, { isFocused, error }),
          ]}
        />
        {takesWholeLine && <Row>{leading}</Row>}
        <IconButton
          variant="primary"
          icon="send"
          label={t('drafts.send')}
          disabled={!maySend}
          onPress={send}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 0,
    minHeight: sizes.target,
    maxHeight: 3 * sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
    borderRadius: radius.xl,
    borderWidth: 1,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wholeLine: { flexBasis: '100%' },
});
