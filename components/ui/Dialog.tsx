import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useSpring } from '@/hooks/useMotion';
import { useTheme } from '@/hooks/useTheme';
import { answerDialog, passAnswerOn, useDialogStore, type Question } from '@/lib/stores/dialog';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Column } from './Column';
import { Layer } from './Layer';
import { Pop } from './Pop';
import { Text } from './Text';

const cancel = () => answerDialog(false);

function Panel({ title, message, confirmLabel, cancelLabel, destructive }: Question): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  // The layer removes its content when it has left the screen.
  useEffect(() => passAnswerOn, []);
  return (
    <Pop fromScale={0.9} style={styles.frame}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.dialog, { backgroundColor: theme.card, borderColor: theme.border }]}
        contentContainerStyle={styles.content}
      >
        <Column gap="sm">
          <Text role="heading" variant="heading" centered>
            {title}
          </Text>
          <Text tone="quiet" centered>
            {message}
          </Text>
        </Column>
        <Column gap="sm">
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answerDialog(true)}
          />
          <Button label={cancelLabel ?? t('kit.cancel')} variant="quiet" onPress={cancel} />
        </Column>
      </ScrollView>
    </Pop>
  );
}

export function Dialog(question: Question): ReactElement {
  const isAnswered = useDialogStore(({ answer }) => answer !== null);
  const opacity = useSpring(1, 0);
  return (
    <Layer visible={!isAnswered} label={question.title} onClose={cancel}>
      <Backdrop opacity={opacity} onPress={cancel} />
      <Panel {...question} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 380, borderRadius: radius.xl, borderWidth: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.md },
});
