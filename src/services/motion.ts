import { Accelerometer } from 'expo-sensors';

import type { MotionService } from './types';

const SAMPLE_INTERVAL_MS = 20;

export const motionService: MotionService = {
  subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(listener);
    return () => subscription.remove();
  },
};
