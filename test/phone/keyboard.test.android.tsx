import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { AvoidSoftInputView } from 'react-native-avoid-softinput';
import { KeyboardMeter } from '@/components/device/KeyboardMeter';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { provideServices } from '@/lib/services';

jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 48 }) }));

const report = (event, screenY) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
const layOut = () => fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 800 } } });

test('content clears a keyboard that was already open, and gets all its room back', () => {
  provideServices({ device: {} });
  // An earlier screen.
  render(<AboveKeyboard />).unmount();
  report('keyboardDidShow', 500);
  render(<AboveKeyboard spare={20} />);
  layOut();
  expect(screen.root).toHaveStyle({ paddingBottom: 280 });

  // For a closed keyboard, Android reports the window's height without the system bars.
  report('keyboardDidHide', 728);
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

describe('with the meter', () => {
  function paddingAt(softInputHeight) {
    const [meter] = screen.UNSAFE_getByType(AvoidSoftInputView).children;
    expect(meter.props.enabled).toBe(false);
    act(() => meter.props.onSoftInputHeightChange({ nativeEvent: { softInputHeight } }));
    return StyleSheet.flatten(screen.root.props.style).paddingBottom;
  }

  beforeEach(() => {
    provideServices({ device: { KeyboardMeter } });
    render(<AboveKeyboard />);
    layOut();
  });

  test('content follows a keyboard that grows, of which React Native says nothing', () => {
    report('keyboardDidShow', 500);
    expect([252, 332].map(paddingAt)).toEqual([300, 380]);
    // A screen under another one hears nothing from its meter.
    report('keyboardDidHide', 728);
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });

  test('a sheet, whose window React Native does not watch, clears the keyboard too', () => {
    expect([252, 0].map(paddingAt)).toEqual([300, 0]);
  });
});
