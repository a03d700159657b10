import * as Haptics from 'expo-haptics';

function reportFailure(error) {
  console.warn('Haptic feedback failed.', error);
}

export function playThresholdFeedback() {
  Haptics.selectionAsync().catch(reportFailure);
}

export function playSwipeFeedback() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(reportFailure);
}

export function playSuccessFeedback() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(reportFailure);
}
