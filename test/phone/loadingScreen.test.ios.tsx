import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { SECOND } from '@/domain/durations';
import { startTranslations } from '@/lib/i18n';
import { bundledTexts } from '@/lib/i18n/bundled';

jest.useFakeTimers();

test('a screen whose script is overdue says so, and offers a way back', () => {
  startTranslations(bundledTexts);
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <LoadingScreen />
    </SafeAreaInsetsContext>,
  );
  expect(screen.queryByLabelText('Back')).toBeNull();

  act(() => jest.advanceTimersByTime(8 * SECOND));
  expect(screen.getByText('This is taking longer than usual')).toBeVisible();
  expect(screen.getByLabelText('Back')).toBeVisible();
});
