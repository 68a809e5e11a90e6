import * as z from 'zod';

import { errorSummarySchema, summarizeError } from './errorSummary';

export const SCREEN_NAMES = [
  'Home',
  'Compose',
  'Editor',
  'Run',
  'Summary',
  'History',
  'Calendar',
  'Timer',
  'Settings',
  'Combos',
] as const;

export const crashReportSchema = errorSummarySchema.extend({
  screen: z.enum(SCREEN_NAMES),
  platform: z.enum(['ios', 'android', 'other']),
  appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
});

export type CrashReport = z.infer<typeof crashReportSchema>;

type CrashContext = Pick<CrashReport, 'screen' | 'platform' | 'appVersion'>;

export function createCrashReport(
  error: unknown,
  { screen, platform, appVersion }: CrashContext,
): CrashReport {
  return { ...summarizeError(error), screen, platform, appVersion };
}
