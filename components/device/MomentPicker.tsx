import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { useTheme } from '@/hooks/ui/useTheme';
import type { MomentPickerProps } from '@/lib/device/types';
import { formatMoment } from '@/lib/i18n/dates';
import { MomentFace } from './MomentFace';

const MONDAY = 1;

/** The system's own picker: a compact control on iOS, and a button that opens a dialog on Android. */
export function MomentPicker(props: MomentPickerProps): ReactElement {
  return props.isEmpty && Platform.OS === 'ios' ? (
    <CalendarSheet {...props} />
  ) : (
    <SystemPicker {...props} display="compact" />
  );
}

/** The compact control of iOS cannot be empty, and says nothing when its own date is tapped. */
function CalendarSheet(props: MomentPickerProps): ReactElement {
  const { mode, label, valueText, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  const [marked, setMarked] = useState(props.value);
  return (
    <>
      <Tappable label={`${label}, ${valueText}`} onPress={() => setOpen(true)}>
        <MomentFace mode={mode} valueText={valueText} />
      </Tappable>
      <Sheet visible={isOpen} title={valueText} onClose={() => setOpen(false)}>
        <SystemPicker {...props} display="inline" value={marked} onChange={setMarked} />
        <Button
          icon="checkmark"
          label={formatMoment(marked, mode)}
          onPress={() => onChange(marked)}
        />
      </Sheet>
    </>
  );
}

function SystemPicker(props: MomentPickerProps & { display: 'compact' | 'inline' }): ReactElement {
  const { mode, label, value, valueText, timeZone, display, onChange } = props;
  const { t, i18n } = useTranslation();
  const theme = useTheme();

  const picker = {
    mode,
    value: new Date(value),
    timeZoneName: timeZone,
    onChange(event: DateTimePickerEvent, picked?: Date) {
      if (event.type === 'set' && picked) onChange(picked.getTime());
    },
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display={display}
        accessibilityLabel={label}
        locale={`${i18n.language}-CH`}
        themeVariant={theme.scheme}
        accentColor={theme.tones.primary.text}
      />
    );
  }

  // Opened by a call, because a rendered dialog opens again whenever its form redraws.
  const openDialog = () =>
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      negativeButton: { label: t('kit.cancel') },
    });

  return (
    <Tappable label={`${label}, ${valueText}`} onPress={openDialog}>
      <MomentFace mode={mode} valueText={valueText} />
    </Tappable>
  );
}
