import type { ErrorReporter, HapticPattern, Haptics } from '@tableside/core/services';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, selectionAsync() is a 50 ms vibration instead of the system's touch feedback. */
function playSelectionFeedback(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : selectionAsync();
}

const FEEDBACK_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  selection: playSelectionFeedback,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHaptics(errorReporter: ErrorReporter): Haptics {
  return {
    play(pattern) {
      FEEDBACK_BY_PATTERN[pattern]().catch(errorReporter.report);
    },
  };
}
