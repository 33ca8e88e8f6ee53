import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/domain/dotted';

interface Props {
  /** Says what is folded away. */
  summary: string;
  children: ReactElement;
}

/** A blocked person's words, which show only after a tap. */
export function Folded({ summary, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  if (isUnfolded) return children;
  const label = dotted(summary, t('chat.unfold'));
  return (
    <Tappable label={label} onPress={() => setUnfolded(true)} style={styles.folded}>
      <Text variant="small" tone="quiet">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ folded: { justifyContent: 'center' } });
