import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

function feel(feedback: () => Promise<void>): void {
  if (Platform.OS !== 'web') feedback().catch(() => undefined);
}

export function feelTap(): void {
  feel(() => impactAsync(ImpactFeedbackStyle.Light));
}

export function feelSuccess(): void {
  feel(() => notificationAsync(NotificationFeedbackType.Success));
}
