import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { i18n } from '@/lib/i18n';

/** One field of a form, for reading. */
export interface FieldDescription {
  label: string;
  text?: string | null;
  pictures?: string[];
}

export function valueText({ text, pictures = [] }: FieldDescription): string {
  if (pictures.length > 0) return i18n.t('edits.pictures', { count: pictures.length });
  return text || i18n.t('edits.empty');
}

export function FieldValue(field: FieldDescription): ReactElement {
  const { text, pictures = [] } = field;
  if (pictures.length === 0)
    return <Text tone={text ? undefined : 'quiet'}>{valueText(field)}</Text>;
  return (
    <Row wrap>
      {pictures.map((uri) => (
        <Image key={uri} source={uri} accessibilityLabel="" style={styles.picture} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ picture: { width: 64, height: 64, borderRadius: radius.md } });
