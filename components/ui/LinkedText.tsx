import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { splitAtLinks } from '@/domain/links';
import { openWebsite } from '@/lib/navigation';
import { Text, type StyledTextProps } from './Text';

interface Props extends Pick<StyledTextProps, 'variant' | 'tone'> {
  text: string;
}

/** Selectable text in which web addresses, and no other kind of link, can be tapped. */
export function LinkedText({ text, variant, tone }: Props): ReactElement {
  const parts = useMemo(() => splitAtLinks(text), [text]);

  return (
    <Text selectable variant={variant} tone={tone}>
      {parts.map(({ text: part, href }, position) =>
        href ? (
          <Text
            key={position}
            role="link"
            variant={variant}
            tone={tone ?? 'primary'}
            onPress={() => openWebsite(href)}
            style={styles.link}
          >
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
