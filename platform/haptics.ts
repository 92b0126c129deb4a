import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';

// A device without a motor rejects these calls, which must not disturb the tap that asked.

export function feelTick() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
}

export function feelSuccess() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
