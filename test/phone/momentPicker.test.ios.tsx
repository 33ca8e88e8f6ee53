import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { MomentPicker } from '@/components/device/MomentPicker';
import { showLanguage, startTranslations } from '@/lib/i18n';
import { bundledTexts } from '@/lib/i18n/bundled';
import { provideServices } from '@/lib/services';

test('the picker speaks the reader’s language, and picks in the given time zone', () => {
  startTranslations(bundledTexts);
  showLanguage('fr');
  const props = { label: 'Début', value: 0, valueText: '', onChange: jest.fn() };
  render(<MomentPicker {...props} mode="time" timeZone="Europe/Zurich" />);

  const picker = screen.getByLabelText('Début');
  expect(picker.props).toMatchObject({ locale: 'fr-CH', timeZoneName: 'Europe/Zurich' });
  fireEvent(picker, 'change', { nativeEvent: { timestamp: 3_600_000 } });
  expect(props.onChange.mock.calls).toEqual([[3_600_000]]);
});

test('an empty field takes a date only once the marked one is confirmed', () => {
  showLanguage('en');
  provideServices({ device: { KeyboardMeter: () => null } });
  const props = { label: 'Starts', value: 0, valueText: 'Choose', onChange: jest.fn() };
  render(<MomentPicker {...props} isEmpty mode="date" timeZone="Europe/Zurich" />, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    ),
  });

  fireEvent.press(screen.getByLabelText('Starts, Choose'));
  const timestamp = Date.UTC(2027, 4, 15, 17);
  fireEvent(screen.getByLabelText('Starts'), 'change', { nativeEvent: { timestamp } });
  expect(props.onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText('15 May 2027'));
  expect(props.onChange.mock.calls).toEqual([[timestamp]]);
});
