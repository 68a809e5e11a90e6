import type { AnalyticsEvent } from '@/core/api/analyticsEvent';
import { createCrashReport, SCREEN_NAMES, type CrashReport } from '@/core/api/crashReport';
import type { Settings } from '@/core/settings';
import type { Services } from '@/services/types';

/** Most events come from a tap that opens a screen, which has to render first. */
const EVENT_DELAY_MS = 1_000;

export interface Telemetry {
  trackEvent: (event: AnalyticsEvent) => void;
  reportCrash: (error: unknown) => void;
  setRouteName: (routeName: string | undefined) => void;
}

/** Sends anonymous reports while their settings are on. A failed report is dropped. */
export function createTelemetry({ api, system }: Services, getSettings: () => Settings): Telemetry {
  const { platform, appVersion } = system;
  let screen: CrashReport['screen'] = 'Home';

  function sendEvent(event: AnalyticsEvent): void {
    if (getSettings().analyticsOn) api.sendAnalyticsEvent(event).catch(() => undefined);
  }

  return {
    trackEvent: (event) => {
      if (getSettings().analyticsOn) setTimeout(() => sendEvent(event), EVENT_DELAY_MS);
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
