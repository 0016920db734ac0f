import * as ExpoHaptics from 'expo-haptics';
import type { Haptics } from '../services';

const EFFECTS = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  // A phone without a vibrator rejects, which leaves nothing to report.
  play: (effect) => void EFFECTS[effect]().catch(() => undefined),
};
