import { AccessibilityInfo, Platform } from 'react-native';

/** Tells someone with a screen reader what others see happen. */
export function speak(text: string): void {
  // Unless it is queued, VoiceOver drops it for the label of the button just pressed.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}
