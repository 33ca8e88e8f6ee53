import { fireEvent, render, screen } from '@testing-library/react-native';

import { MomentPicker } from '@/components/device/MomentPicker';
import { showLanguage, startTranslations } from '@/lib/i18n';

test('the picker speaks the reader’s language, and picks in the given time zone', () => {
  startTranslations();
  showLanguage('fr');
  const props = { label: 'Début', value: 0, valueText: '', onChange: jest.fn() };
  render(<MomentPicker {...props} mode="time" timeZone="Europe/Zurich" />);

  const picker = screen.getByLabelText('Début');
  expect(picker.props).toMatchObject({ locale: 'fr-CH', timeZoneName: 'Europe/Zurich' });
  fireEvent(picker, 'change', { nativeEvent: { timestamp: 3_600_000 } });
  expect(props.onChange.mock.calls).toEqual([[3_600_000]]);
});
