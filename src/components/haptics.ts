import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Tone } from '../theme/tones';

const FEEDBACK: Partial<Record<Tone, NotificationFeedbackType>> = {
  pass: NotificationFeedbackType.Success,
  advisory: NotificationFeedbackType.Warning,
  fail: NotificationFeedbackType.Error,
  safety: NotificationFeedbackType.Error,
};

/** Lets a gloved hand feel which answer it gave. A phone with no motor stays silent. */
export function buzz(tone: Tone = 'neutral'): void {
  const feedback = FEEDBACK[tone];
  Promise.resolve(feedback ? notificationAsync(feedback) : selectionAsync()).catch(() => undefined);
}
