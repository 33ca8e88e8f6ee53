import { AccessibilityInfo, Platform } from 'react-native';

import { SECOND } from '@/domain/durations';

let last = { text: '', at: 0 };

/** Tells someone with a screen reader what others see happen. */
export function speak(text: string): void {
  // Every screen in the stack notices the same lost connection.
  if (text === last.text && Date.now() - last.at < SECOND) return;
  last = { text, at: Date.now() };
  // Unless it is queued, VoiceOver drops it for the label of the button just pressed.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}
