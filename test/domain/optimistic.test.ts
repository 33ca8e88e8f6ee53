import { Refusal } from '@/domain/refusal';
import { useSession } from '@/lib/stores/session';
import {
  dropAllOptimisticUpdates,
  updateOptimistically,
  useOptimisticUpdates,
} from '@/lib/sync/optimistic';

vi.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener() {} }));
vi.mock('@/lib/i18n', () => ({ i18n: { t: (key) => key } }));
vi.useFakeTimers();

const shownVote = () => useOptimisticUpdates.getState().vote?.value;

beforeEach(() => {
  dropAllOptimisticUpdates();
  useSession.setState({ userId: 'anna' });
});

test('an update ends by itself, also when no screen shows it', async () => {
  await updateOptimistically('vote', 'yes', async () => {});
  expect(shownVote()).toBe('yes');
  vi.runAllTimers();
  expect(shownVote()).toBeUndefined();
});

test('a refused tap does not take back a later one', async () => {
  const first = updateOptimistically('vote', 'yes', () => Promise.reject(new Refusal('busy')));
  const second = updateOptimistically('vote', 'no', async () => {});
  expect([await first, await second]).toEqual([false, true]);
  expect(shownVote()).toBe('no');
});

test('the next person on the phone neither sees nor sends the taps of the last', async () => {
  let answer;
  const send = vi.fn(() => new Promise((resolve) => (answer = resolve)));
  const taps = [
    updateOptimistically('vote', 'yes', send),
    updateOptimistically('vote', 'no', send),
  ];
  await vi.runAllTimersAsync();

  dropAllOptimisticUpdates();
  useSession.setState({ userId: 'beat' });
  answer();
  await Promise.all(taps);
  expect(send).toHaveBeenCalledTimes(1);
  expect(shownVote()).toBeUndefined();
});
