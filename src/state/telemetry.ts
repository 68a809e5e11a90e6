import type { AnalyticsEvent } from '@/core/api/analyticsEvent';
import { createCrashReport, SCREEN_NAMES, type CrashReport } from '@/core/api/crashReport';
import type { Settings } from '@/core/settings';
import type { Services } from '@/services/types';

export interface Telemetry {
  trackEvent: (event: AnalyticsEvent) => void;
  reportCrash: (error: unknown) => void;
  setRouteName: (routeName: string | undefined) => void;
}

/** Sends anonymous reports while their settings are on. A failed report is dropped. */
export function createTelemetry({ api, system }: Services, getSettings: () => Settings): Telemetry {
  const { platform, appVersion } = system;
  let screen: CrashReport['screen'] = 'Home';

  return {
    trackEvent: (event) => {
      if (!getSettings().analyticsOn) return;
      api.sendAnalyticsEvent(event).catch(() => undefined);
    },
    reportCrash: (error) => {
      if (!getSettings().crashReportsOn) return;
      const report = createCrashReport(error, { screen, platform, appVersion });
      api.sendCrashReport(report).catch(() => undefined);
    },
    setRouteName: (routeName) => {
      screen = SCREEN_NAMES.find((screenName) => screenName === routeName) ?? screen;
    },
  };
}
