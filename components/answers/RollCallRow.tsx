import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { Tappable } from '@/components/ui/Tappable';
import { dotted } from '@/domain/dotted';
import type { RollCallEntry } from '@/domain/events/rollCall';
import { guestsText } from '@/lib/i18n/answers';

interface Props {
  entry: RollCallEntry;
  onPress: () => void;
  /** Left out before the day of the event. */
  onTick?: () => void;
}

export function RollCallRow({ entry, onPress, onTick }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, userName, dependantId, state, extraGuests, reason, isPresent } = entry;
  const subtitle = dotted(
    dependantId && t('answers.inCareOf', { name: userName }),
    state === 'waitlisted' && t('answers.states.waitlisted'),
    guestsText(extraGuests),
    reason,
  );
  const box = onTick && (
    <Tappable
      role="checkbox"
      aria-checked={isPresent}
      label={t('answers.wasThere', { name })}
      onPress={onTick}
      style={styles.box}
    >
      <Icon
        name={isPresent ? 'checkbox' : 'square-outline'}
        size={28}
        tone={isPresent ? 'success' : 'quiet'}
      />
    </Tappable>
  );
  return (
    <MenuCard>
      <ListRow
        leading={<Avatar name={name} size={36} />}
        title={name}
        subtitle={subtitle}
        trailing={box}
        onPress={onPress}
      />
    </MenuCard>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
