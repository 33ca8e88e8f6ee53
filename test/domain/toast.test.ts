import { SECOND } from '@/domain/durations';
import { Refusal } from '@/domain/refusal';
import { attempt } from '@/lib/failures';
import { showToast, useToastStore } from '@/lib/stores/toast';

vi.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener() {} }));
vi.mock('@/lib/i18n', () => ({ i18n: { t: (key) => key } }));
vi.useFakeTimers();

const shownMessage = () => useToastStore.getState().toast?.message;

test('a toast leaves by itself, and one that replaces it gets its full time', () => {
  showToast('Copied');
  vi.advanceTimersByTime(2 * SECOND);
  showToast('Copied');
  vi.advanceTimersByTime(2 * SECOND);
  expect(shownMessage()).toBe('Copied');
  vi.advanceTimersByTime(2 * SECOND);
  expect(shownMessage()).toBeUndefined();
});

test.each([
  ['offline', undefined],
  ['lastOwner', 'refusals.lastOwner'],
])('after the refusal %s, an action that works leaves the toast %s', async (code, left) => {
  await attempt(() => Promise.reject(new Refusal(code)));
  expect(shownMessage()).toBe(`refusals.${code}`);
  await attempt(async () => {});
  expect(shownMessage()).toBe(left);
});
