// The libraries' own JavaScript runs here. Their native halves answer as their documentation says.
import NativePicker from 'expo-document-picker/build/ExpoDocumentPicker';
import NativeSharing from 'expo-sharing/build/src/SharingNativeModule';
import { Share } from 'react-native';
import { MAX_CALENDAR_BYTES } from '@/domain/calendarImport/limits';
import { exportCalendar } from '@/lib/api/calendars';
import { phone } from '@/lib/device/phone';
import { pickCalendars } from '@/lib/pickCalendars';
import { provideServices } from '@/lib/services';
import { invite } from '@/lib/share';
import { shareCalendar } from '@/lib/shareFiles';
import { disk } from './support/fileSystem';

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing/build/src/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
jest.mock('@/lib/api/calendars', () => ({ exportCalendar: jest.fn() }));
jest.mock('@/lib/settings', () => ({ downloadAddress: () => 'https://tilia.example' }));

const calendar = (title) => `BEGIN:VCALENDAR\nSUMMARY:${title}\nEND:VCALENDAR`;

beforeEach(() => {
  disk.clear();
  provideServices({ device: phone });
});

describe('the share sheet', () => {
  function handedOver() {
    const [url, options] = NativeSharing.shareAsync.mock.lastCall;
    return { url, ...options, text: disk.get(url) };
  }

  test('gets the latest agenda as a local file, with its type for Android and for iOS', async () => {
    for (const title of ['Dorffest', 'Räbeliechtli']) {
      exportCalendar.mockResolvedValue({ text: calendar(title), eventCount: 1 });
      await shareCalendar();
    }
    expect(handedOver()).toEqual({
      url: 'file:///cache/shared/tilia.ics',
      mimeType: 'text/calendar',
      UTI: 'com.apple.ical.ics',
      text: calendar('Räbeliechtli'),
    });
  });

  test('gets the data export as JSON', async () => {
    await phone.shareFile({ name: 'tilia.json', mimeType: 'application/json', text: '{}' });
    expect(handedOver()).toMatchObject({
      mimeType: 'application/json',
      UTI: 'public.json',
      text: '{}',
    });
  });

  test('gets an invitation’s link inside the message, since Android drops a `url`', () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    invite('Join us');
    expect(share.mock.calls).toEqual([[{ message: 'Join us\nhttps://tilia.example' }]]);
  });
});

describe('the file picker', () => {
  function willPick(...files) {
    const assets = files.map(({ name, size }) => {
      const uri = `file:///cache/DocumentPicker/${encodeURIComponent(name)}`;
      disk.set(uri, calendar(name));
      return { uri, name, size, mimeType: 'application/octet-stream', lastModified: 0 };
    });
    NativePicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  }

  test('gives each file’s text, whatever type and size it reports, and keeps no copy', async () => {
    const names = ['Grüngut.ics', 'Papier.ics'];
    willPick({ name: names[0], size: 50 }, { name: names[1] });
    expect(await pickCalendars(true)).toEqual(
      names.map((name) => ({ name, text: calendar(name) })),
    );
    expect(NativePicker.getDocumentAsync.mock.lastCall).toMatchObject([
      { type: ['*/*'], multiple: true, copyToCacheDirectory: true },
    ]);
    expect(disk.size).toBe(0);
  });

  test('gives nothing if cancelled', async () => {
    NativePicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickCalendars(false)).toEqual([]);
  });

  test('may give a file that is too large, which is refused by its name', async () => {
    willPick({ name: 'Papier.ics' }, { name: 'Film.mov', size: MAX_CALENDAR_BYTES + 1 });
    await expect(pickCalendars(true)).rejects.toMatchObject({
      code: 'calendarTooLarge',
      details: { fileName: 'Film.mov' },
    });
  });
});
