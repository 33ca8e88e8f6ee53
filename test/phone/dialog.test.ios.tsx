import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Overlays } from '@/components/ui/Overlays';
import { startTranslations } from '@/lib/i18n';
import { bundledTexts } from '@/lib/i18n/bundled';
import { confirm } from '@/lib/stores/dialog';

// The preset's stand-in vanishes at once, where the real one waits for the system.
jest.unmock('react-native/Libraries/Modal/Modal');

test('an answer takes effect only when the system has taken its dialog away', async () => {
  startTranslations(bundledTexts);
  const goOn = jest.fn();
  void confirm({ title: 'Sure?', message: 'It is lost.', confirmLabel: 'Discard' }).then(goOn);
  render(<Overlays />);

  await act(async () => fireEvent.press(screen.getByLabelText('Discard')));
  expect(goOn).not.toHaveBeenCalled();

  await act(async () => fireEvent(screen.root, 'dismiss'));
  expect(goOn.mock.calls).toEqual([[true]]);
});
