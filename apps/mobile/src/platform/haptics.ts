import type { ErrorReporter, HapticPattern, Haptics } from '@tableside/core/services';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const FEEDBACK_BY_PATTERN: Record<HapticPattern, () => Promise<void>> = {
  selection: () => selectionAsync(),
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
