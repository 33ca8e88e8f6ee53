import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fact } from '@/components/ui/Fact';
import { Tappable } from '@/components/ui/Tappable';
import { spacing } from '@/constants/theme';
import type { Attendance } from '@/domain/events/attendance';
import { openProfile } from '@/lib/navigation';

export type Helper = Pick<Attendance, 'userId' | 'authorName'>;

interface Props {
  helpers: Helper[];
  waiting?: boolean;
}

/** Each name opens its profile, from where the organiser can write to the person. */
export function HelperNames({ helpers, waiting }: Props): ReactElement | null {
  const { t } = useTranslation();
  const people = helpers.flatMap(({ userId: id, authorName: name }) => (name ? { id, name } : []));
  if (people.length === 0) return null;
  return (
    <View style={styles.names}>
      {waiting && <Fact icon="hourglass-outline" text={t('events.people.waitlisted')} />}
      {people.map(({ id, name }) => (
        <Tappable
          key={id}
          role="link"
          label={name}
          onPress={() => openProfile(id)}
          style={styles.name}
        >
          <Fact icon="person-outline" tone="primary" text={name} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  name: { justifyContent: 'center', maxWidth: '100%' },
});
