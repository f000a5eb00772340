import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHapticFeedback(outcome: keyof typeof FEEDBACK_TYPES): void {
  // A device without a vibration motor rejects, which must not interrupt the caller.
  notificationAsync(FEEDBACK_TYPES[outcome]).catch(() => undefined);
}
