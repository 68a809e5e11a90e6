import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { runBestEffort } from './bestEffort';
import type { HapticsService } from './types';

const STRONG_VIBRATION_MS = 200;

const IOS_PULSES = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  strong: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

// On Android even a heavy impact drives the motor at only about a quarter of its amplitude.
const ANDROID_PULSES = {
  light: () => impactAsync(ImpactFeedbackStyle.Heavy),
  strong: () => Vibration.vibrate(STRONG_VIBRATION_MS),
};

const PULSES = Platform.OS === 'android' ? ANDROID_PULSES : IOS_PULSES;

export const hapticsService: HapticsService = {
  pulse: (strength) => runBestEffort(PULSES[strength]),
};
