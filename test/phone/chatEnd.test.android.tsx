import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Conversation } from '@/components/chat/Conversation';
import { newMessage } from '@/domain/chat/message';
import { EMPTY_THREAD } from '@/domain/chat/thread';
import { messagesSource } from '@/lib/api/chat';
import { startTranslations } from '@/lib/i18n';
import { bundledTexts } from '@/lib/i18n/bundled';
import { provideServices } from '@/lib/services';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/hooks/account/useAccount', () => ({ useAccount: () => ({ user: { id: 'anna' } }) }));
jest.mock('@/hooks/chat/useMarkAsRead', () => ({ useMarkAsRead() {} }));
jest.mock('@/hooks/chat/useReactions', () => ({ useReactions: () => ({ counts: {} }) }));
jest.mock('@/hooks/chat/useSpokenArrivals', () => ({ useSpokenArrivals() {} }));
jest.mock('@/hooks/people/useBlockedIds', () => ({ useBlockedIds: () => [] }));
jest.mock('@/lib/api/chat', () => ({ messagesSource: jest.fn() }));
jest.mock('@/lib/sync/cache', () => ({ readCache() {}, writeCache() {} }));
jest.useFakeTimers();

const ROW = 400;
const box = (y, height) => ({ nativeEvent: { layout: { x: 0, y, width: 390, height } } });

// The chat library ignores `onEndReached` at a distance of 0, and the list reports it only once.
test('older messages load after a fling that lands on the very end of the list', () => {
  startTranslations(bundledTexts);
  const listen = jest.fn(() => () => {});
  const compare = (one, other) => other.createdAt - one.createdAt;
  messagesSource.mockReturnValue({ key: 'messages', pageSize: 6, compare, listen });
  const page = [6, 5, 4, 3, 2, 1].map((at) =>
    newMessage({ id: `m${at}`, text: 'Hello', imageUrl: null }, { id: 'beat', name: 'Beat' }, at),
  );
  provideServices({});
  render(<Conversation thread={{ ...EMPTY_THREAD, id: 'chat', kind: 'direct' }} />);
  act(() => listen.mock.lastCall[1].onPage(page, false));

  const list = screen.UNSAFE_getByType(ScrollView);
  const cells = screen.UNSAFE_root.findAll(({ props }) => props.onCellLayout && props.cellKey);
  const height = cells.length * ROW;
  fireEvent(list, 'layout', box(0, 2 * ROW));
  fireEvent(list, 'contentSizeChange', 390, height);
  act(() => {
    cells.forEach(({ props }, at) => props.onCellLayout(box(at * ROW, ROW), props.cellKey, at));
    jest.advanceTimersByTime(1000);
  });
  expect(listen).toHaveBeenCalledTimes(1);

  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: height - 2 * ROW },
      contentSize: { width: 390, height },
      layoutMeasurement: { width: 390, height: 2 * ROW },
    },
  });
  expect(listen.mock.calls.map(([after]) => after?.id)).toEqual([undefined, 'm1']);
});
