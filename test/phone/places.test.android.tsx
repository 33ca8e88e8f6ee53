import { act, render, renderHook, screen } from '@testing-library/react-native';
import { DayCell } from '@/components/events/DayCell';
import { ALONE } from '@/domain/events/answer';
import { NO_SPOT, NOBODY_YET } from '@/domain/participants';
import { useRsvp } from '@/hooks/events/useRsvp';
import { speak } from '@/lib/device/speech';
import { showLanguage, startTranslations } from '@/lib/i18n';
import { bundledTexts } from '@/lib/i18n/bundled';

jest.mock('@/lib/device/speech');
jest.mock('@/lib/push');
jest.mock('@/lib/sync/lists');
jest.useFakeTimers();

beforeAll(() => {
  startTranslations(bundledTexts);
  showLanguage('en');
});

test.each([
  ['accept', 'accepted', {}, 'Going'],
  ['accept', 'waitlisted', { acceptedCount: 1, waitingCount: 1 }, 'Waitlisted: no. 2'],
  ['decline', 'declined', {}, 'Not going'],
])('to %s and be %s is spoken', async (action, given, taken, words) => {
  const places = { ...NOBODY_YET, ...taken, maxParticipants: 1 };
  const spoken = { accepted: 'Going', declined: 'Not going' };
  const asking = { key: given, send: async () => given, ownList: jest.fn(), spoken };
  const { result } = renderHook(() => useRsvp(places, NO_SPOT, asking));
  await act(() => result.current[action](ALONE));
  expect(speak).toHaveBeenLastCalledWith(words);
});

test('the chosen day of a month is a selected button', () => {
  render(<DayCell day={0} entries={[]} isToday={false} isChosen onPress={jest.fn()} />);
  expect(screen.getByRole('button', { selected: true })).toBeOnTheScreen();
});
