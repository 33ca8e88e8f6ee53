import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Fact } from '@/components/ui/Fact';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { openProfile } from '@/lib/navigation';

interface Props {
  icon: IconName;
  label: string;
  userIds: string[];
  names: Map<string, string | null>;
}

/** Each name opens its profile, from where the organiser can write to the person. */
export function HelperNames({ icon, label, userIds, names }: Props): ReactElement | null {
  const people = userIds.flatMap((id) => {
    const name = names.get(id);
    return name ? { id, name } : [];
  });
  if (people.length === 0) return null;
  return (
    <Row wrap style={styles.names}>
      <Fact icon={icon} text={label} />
      {people.map(({ id, name }) => (
        <Tappable
          key={id}
          role="link"
          label={name}
          onPress={() => openProfile(id)}
          style={styles.name}
        >
          <Text variant="small" tone="primary" bold>
            {name}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  names: { rowGap: 0, columnGap: spacing.md },
  name: { justifyContent: 'center', maxWidth: '100%' },
});
