import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Fact } from '@/components/ui/Fact';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { municipalityOf } from '@/domain/accounts/user';
import { DAY } from '@/domain/durations';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/ui/useNow';
import { openComposer } from '@/lib/navigation';
import { turnOnNotifications, usePushPermission } from '@/lib/push';
import { invite } from '@/lib/share';
import { firstStepsOf, noteFirstStep } from '@/lib/stores/remembered';

const NEW_FOR = 30 * DAY;

/** A newcomer's next steps. Each ticks itself off, and the card leaves with the last. */
export function StartCard(): ReactElement | null {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  const { state: permission } = usePushPermission();
  const taken = useStore(firstStepsOf(user.id));
  const isNew = useNow() - user.createdAt < NEW_FOR;

  function openWaste(): void {
    // A municipality may have no zones to pick from.
    noteFirstStep('waste');
    router.navigate('/waste');
  }

  function inviteNeighbour(): void {
    noteFirstStep('invite');
    invite(
      t('people.invitation', { municipality: municipalityName(region, municipalityOf(user)) }),
    );
  }

  const steps = [
    { name: 'alerts', isDone: permission === 'granted', onPress: turnOnNotifications },
    { name: 'waste', isDone: !!user.waste || taken.includes('waste'), onPress: openWaste },
    {
      name: 'groups',
      isDone: Object.keys(user.groups).length > 0,
      onPress: () => router.navigate('/groups'),
    },
    { name: 'hello', isDone: taken.includes('hello'), onPress: () => openComposer({}) },
    { name: 'invite', isDone: taken.includes('invite'), onPress: inviteNeighbour },
  ] as const;
  // Without a push service there is nothing to allow.
  const offered = steps
    .filter(({ name }) => name !== 'alerts' || permission !== null)
    .map((step) => ({ ...step, label: t(`onboarding.firstSteps.${step.name}`) }));
  const open = offered.filter(({ isDone }) => !isDone);
  const done = offered.filter(({ isDone }) => isDone);
  // One thing at a time: the question about alerts comes first.
  if (!isNew || permission === 'unasked') return null;
  if (taken.includes('dismiss') || open.length === 0) return null;

  return (
    <Card role="group" aria-label={t('onboarding.firstSteps.title')} style={styles.card}>
      <Row spread>
        <Text role="heading" aria-level={2} variant="strong">
          {t('onboarding.firstSteps.title')}
        </Text>
        <IconButton
          icon="close"
          label={t('onboarding.firstSteps.dismiss')}
          onPress={() => noteFirstStep('dismiss')}
        />
      </Row>
      <Row wrap>
        {open.map(({ label, onPress }) => (
          <Chip
            key={label}
            icon="ellipse-outline"
            label={label}
            selected={false}
            onPress={onPress}
          />
        ))}
      </Row>
      {done.length > 0 && (
        <Row wrap style={styles.done}>
          {done.map(({ label }) => (
            <Row
              key={label}
              accessible
              role="checkbox"
              aria-label={label}
              aria-checked
              style={styles.step}
            >
              <Fact icon="checkmark-circle" tone="success" text={label} />
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, marginVertical: spacing.sm },
  done: { columnGap: spacing.md, marginTop: spacing.sm },
  step: { maxWidth: '100%' },
});
