import { tokenize } from 'linkifyjs';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openWebsite } from '@/lib/navigation';
import { Text, type StyledTextProps } from './Text';

const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

interface Props extends Pick<StyledTextProps, 'variant' | 'tone'> {
  text: string;
}

/** Selectable text in which web addresses, and no other kind of link, can be tapped. */
export function LinkedText({ text, variant, tone }: Props): ReactElement {
  const tokens = useMemo(() => tokenize(text), [text]);

  return (
    <Text selectable variant={variant} tone={tone}>
      {tokens.map((token) =>
        token.t === 'url' && WEB_ADDRESS.test(token.v) ? (
          <Text
            key={token.startIndex()}
            role="link"
            variant={variant}
            tone={tone ?? 'primary'}
            onPress={() => openWebsite(token.toHref('https'))}
            style={styles.link}
          >
            {token.v}
          </Text>
        ) : (
          token.v
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
