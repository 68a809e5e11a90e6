import { create } from 'zustand';

import type { NotificationScope, ScheduledNotification } from '@/services/types';

export interface SimulatedNotification extends ScheduledNotification {
  scope: NotificationScope;
  timeoutId: number;
}

interface SimulatedDevice {
  isDimmed: boolean;
  isMicrophoneDenied: boolean;
  isNotificationDenied: boolean;
  pulseCount: number;
  lastPulseStrength: 'light' | 'strong' | null;
  pendingNotifications: SimulatedNotification[];
  /** Newest first. */
  deliveredNotifications: SimulatedNotification[];
  isPanelOpen: boolean;
}

/** The state that the browser stand-ins share with the dev panel. */
export const useSimulatedDevice = create<SimulatedDevice>(() => ({
  isDimmed: false,
  isMicrophoneDenied: false,
  isNotificationDenied: false,
  pulseCount: 0,
  lastPulseStrength: null,
  pendingNotifications: [],
  deliveredNotifications: [],
  isPanelOpen: false,
}));
