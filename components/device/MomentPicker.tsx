import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { useTheme } from '@/hooks/ui/useTheme';
import type { MomentPickerProps } from '@/lib/device/types';
import { MomentFace } from './MomentFace';

const MONDAY = 1;

/** The system's own picker: a compact control on iOS, and a button that opens a dialog on Android. */
export function MomentPicker(props: MomentPickerProps): ReactElement {
  const { mode, label, value, valueText, timeZone, onChange } = props;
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
        display="compact"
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
