import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { useSpring } from '@/hooks/ui/useMotion';
import { useTheme } from '@/hooks/ui/useTheme';
import { answerDialog, passAnswerOn, useDialogStore, type Question } from '@/lib/stores/dialog';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Column } from './Column';
import { DoubleTapGuard } from './DoubleTapGuard';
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
      <Column
        // Takes the focus from the first button, or a second Enter would answer the question unread.
        tabIndex={-1}
        style={[styles.dialog, { backgroundColor: theme.card, borderColor: theme.border }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.question}
        >
          <Text role="heading" variant="heading" centered>
            {title}
          </Text>
          <Text tone="quiet" centered>
            {message}
          </Text>
        </ScrollView>
        <Column gap="sm" style={styles.answers}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answerDialog(true)}
          />
          <Button label={cancelLabel ?? t('kit.cancel')} variant="quiet" onPress={cancel} />
        </Column>
      </Column>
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
      <DoubleTapGuard />
    </Layer>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 344, borderRadius: radius.xl, borderWidth: 1 },
  question: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.lg },
  answers: { padding: spacing.md, paddingTop: spacing.sm },
});
