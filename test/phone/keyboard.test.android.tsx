import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { AboveKeyboard } from '@/components/ui/AboveKeyboard';

const report = (event, screenY) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));

test('content clears a keyboard that was already open, and gets all its room back', () => {
  // An earlier screen.
  render(<AboveKeyboard />).unmount();
  report('keyboardDidShow', 500);
  render(<AboveKeyboard spare={20} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 800 } } });
  expect(screen.root).toHaveStyle({ paddingBottom: 280 });

  // For a closed keyboard, Android reports the window's height without the system bars.
  report('keyboardDidHide', 728);
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
