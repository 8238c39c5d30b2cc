import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// One knock, a double buzz and a rattle: told apart without looking at the phone.
const HAPTICS = {
  added: () => impactAsync(ImpactFeedbackStyle.Medium),
  subtracted: () => notificationAsync(NotificationFeedbackType.Warning),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
  selected: () => selectionAsync(),
};

export type CountHaptic = keyof typeof HAPTICS;

export const playHaptic = (haptic: CountHaptic): void =>
  void HAPTICS[haptic]().catch(() => undefined);
