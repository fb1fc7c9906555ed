import * as Haptics from 'expo-haptics';
import type { HapticsPort } from '../ports';

export const haptics: HapticsPort = {
  playTick: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
