import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '@/features/core/ports';

// A phone that cannot vibrate loses nothing that the screen does not also say.
const ignore = (): void => {};

export const haptics: Haptics = {
  light: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
};
