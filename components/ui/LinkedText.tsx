import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { splitAtLinks, type TextPart } from '@/domain/links';
import { openWebsite } from '@/lib/navigation';
import { Text, type StyledTextProps } from './Text';

type Look = Pick<StyledTextProps, 'variant' | 'tone'>;

/** Selectable text in which web addresses, e-mail addresses and phone numbers can be tapped. */
export function LinkedText({ text, ...look }: Look & { text: string }): ReactElement {
  const spans = useMemo(() => splitAtLinks(text), [text]);
  return <Spans spans={spans} {...look} />;
}

interface SpansProps extends Look {
  spans: (TextPart & { isBold?: boolean })[];
}

export function Spans({ spans, variant, tone }: SpansProps): ReactElement {
  return (
    <Text selectable variant={variant} tone={tone}>
      {spans.map(({ text, href, isBold }, position) => {
        if (!href && !isBold) return text;
        const link: StyledTextProps | undefined = href
          ? {
              role: 'link',
              tone: tone ?? 'primary',
              onPress: () => openWebsite(href),
              style: styles.link,
            }
          : undefined;
        return (
          <Text key={position} variant={variant} tone={tone} bold={isBold} {...link}>
            {text}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
