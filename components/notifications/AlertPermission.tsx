import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { Fact } from '@/components/ui/Fact';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { postponeNotifications, turnOnNotifications, usePushPermission } from '@/lib/push';

/** Stands above the feed, since an alert must also reach those who only ever read. */
export function AlertPermission(): ReactElement | null {
  const { state } = usePushPermission();
  if (state === null || state === 'granted') return null;
  return state === 'unasked' ? <Question /> : <AlertsOffHint />;
}

function Question(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card edge="primary" style={styles.question}>
      <Row gap="md">
        <Decoration>
          <IconTile icon="notifications-outline" />
        </Decoration>
        <Column grow>
          <Text role="heading" aria-level={2} variant="strong">
            {t('notifications.question')}
          </Text>
        </Column>
      </Row>
      <Text>{t('notifications.questionHint')}</Text>
      <Column gap="xs">
        <Button compact label={t('notifications.allow')} onPress={turnOnNotifications} />
        <Button
          compact
          variant="quiet"
          label={t('notifications.notNow')}
          onPress={postponeNotifications}
        />
      </Column>
    </Card>
  );
}

export function AlertsOffHint(): ReactElement {
  const { t } = useTranslation();
  const text = t('notifications.alertsOff');
  return (
    <Row spread>
      <Fact icon="notifications-off-outline" text={text} />
      <Button
        compact
        variant="quiet"
        label={t('notifications.turnOn')}
        details={text}
        onPress={turnOnNotifications}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ question: { marginVertical: spacing.sm } });
