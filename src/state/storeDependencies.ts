import type { AnalyticsEvent } from '@/core/api/analyticsEvent';
import type { Settings } from '@/core/settings';
import type { Services } from '@/services/types';
import type { Repositories } from '@/storage/repositories';

import type { PersistenceState } from './persistenceStore';

export interface StoreDependencies extends Pick<PersistenceState, 'saveRecord' | 'removeRecord'> {
  services: Services;
  repositories: Repositories;
  getSettings: () => Settings;
  trackEvent: (event: AnalyticsEvent) => void;
}
