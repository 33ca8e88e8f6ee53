import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { services } from '@/lib/services';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  /** How much of the content's lower edge the keyboard may cover. */
  spare?: number;
}

function onKeyboardChange(listener: () => void): () => void {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const subscriptions = events.map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// Drawn edge to edge, KeyboardAvoidingView leaves a gap as high as the system bars once the
// keyboard has closed, and misses a keyboard that the screen before left open.
function OnAndroid({ spare = 0, style, children }: Props): ReactElement {
  const { KeyboardMeter } = services().device;
  const navigationBar = useSafeAreaInsets().bottom;
  const keyboardTop = useSyncExternalStore(onKeyboardChange, () => Keyboard.metrics()?.screenY);
  const [height, setHeight] = useState(0);
  // From Android 11 on, React Native reports only that the keyboard opens or closes, and only for
  // the main window. The meter also sees it grow, and in a sheet. The newer report holds.
  const [metered, setMetered] = useState<number>();
  useEffect(() => onKeyboardChange(() => setMetered(undefined)), []);

  const covered = metered ?? height - (keyboardTop ?? height);
  const paddingBottom = Math.max(covered - spare, 0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    >
      {KeyboardMeter && (
        <KeyboardMeter onHeight={(above) => setMetered(above > 0 ? above + navigationBar : 0)} />
      )}
      {children}
    </View>
  );
}

/** A view that starts at the top of the window, and keeps its content clear of the keyboard. */
export function AboveKeyboard({ spare = 0, ...view }: Props): ReactElement {
  if (Platform.OS === 'android') return <OnAndroid {...view} spare={spare} />;
  return <KeyboardAvoidingView {...view} behavior="padding" keyboardVerticalOffset={-spare} />;
}
