import { renderHook } from '@testing-library/react-native';
import { useSpokenArrivals } from '@/hooks/chat/useSpokenArrivals';
import { speak } from '@/lib/device/speech';
import { showLanguage, startTranslations } from '@/lib/i18n';
import { bundledTexts } from '@/lib/i18n/bundled';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/account/useAccount', () => ({ useAccount: () => ({ user: { id: 'Anna' } }) }));
jest.mock('@/hooks/people/useBlockedIds', () => ({ useBlockedIds: () => ['Sepp'] }));
jest.mock('@/lib/device/speech');

test('an open chat speaks what arrives once, but nothing old, one’s own or folded away', () => {
  startTranslations(bundledTexts);
  showLanguage('en');
  let rows = [];
  const { rerender } = renderHook((list) => useSpokenArrivals({ kind: 'group' }, list), {
    initialProps: { rows, status: 'loading' },
  });
  function arrive(name, text) {
    const message = { authorUserId: name, authorName: name, text, createdAt: rows.length + 1 };
    rows = [message, ...rows].map((row) => ({ ...row }));
    rerender({ rows, status: 'live' });
  }

  arrive('Beat', 'From yesterday');
  arrive('Beat', 'Are you coming?');
  arrive('Anna', 'Yes');
  arrive('Sepp', 'Me too');
  expect(speak.mock.calls).toEqual([['Beat: Are you coming?']]);
});
