import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { MomentPicker } from '@/components/device/MomentPicker';
import { TextField } from '@/components/ui/TextField';
import { startTranslations } from '@/lib/i18n';
import { bundledTexts } from '@/lib/i18n/bundled';

const START = { label: 'Start', value: Date.UTC(2027, 2, 27, 19), valueText: '27 March' };

function EventForm({ onPick }) {
  const [title, setTitle] = useState('');
  return (
    <>
      <TextField label="Title" value={title} onChangeText={setTitle} />
      <MomentPicker {...START} mode="date" timeZone="Europe/Zurich" onChange={(at) => onPick(at)} />
    </>
  );
}

const openPicker = () => userEvent.press(screen.getByRole('button', { name: 'Start, 27 March' }));

beforeAll(() => startTranslations(bundledTexts));

test('open the date picker, cancel, type a title: one dialog, and only after the tap', async () => {
  mockAndroidDialogDismissal();
  const dialogs = jest.spyOn(DateTimePickerAndroid, 'open');
  const onPick = jest.fn();
  render(<EventForm onPick={onPick} />);
  expect(dialogs).not.toHaveBeenCalled();

  await openPicker();
  await userEvent.type(screen.getByLabelText('Title'), 'Lotto');

  expect(dialogs).toHaveBeenCalledTimes(1);
  expect(dialogs.mock.lastCall[0].timeZoneName).toBe('Europe/Zurich');
  expect(onPick).not.toHaveBeenCalled();
});

test('a confirmed date reaches the form', async () => {
  mockAndroidDialogDateChange(new Date('2027-05-15T18:00Z'));
  const onPick = jest.fn();
  render(<EventForm onPick={onPick} />);
  await openPicker();
  expect(onPick.mock.calls).toEqual([[Date.UTC(2027, 4, 15, 18)]]);
});
