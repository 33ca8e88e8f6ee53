import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radius, sizes, spacing, typography } from '@/constants/theme';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useTheme } from '@/hooks/ui/useTheme';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputColors } from './inputColors';
import { Row } from './Row';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'maxLength' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const placeholder = useIsCramped() ? t('kit.search') : label;
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);

  return (
    <Row style={[styles.box, inputColors(theme, { isFocused })]}>
      <Decoration>
        <Icon name="search-outline" tone="quiet" />
      </Decoration>
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={theme.quiet}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: theme.text }]}
      />
      {input.value !== '' && (
        <IconButton
          variant="quiet"
          icon="close-circle"
          label={t('kit.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
