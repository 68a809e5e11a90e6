import type { ReactNode } from 'react';

import { WORKOUT_LIMITS } from '@/core/workout/limits';
import { t } from '@/i18n';
import { useAppStore, useSetting } from '@/state/AppModelContext';

import { StepperRow } from './StepperRow';

/** Edits the stored rest for pasted lists that name none. */
export function DefaultRestRow(): ReactNode {
  const currentRestSec = useSetting('defaultRestSec');
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  return (
    <StepperRow
      isDuration
      label={t('settings.defaultRest')}
      value={currentRestSec}
      min={0}
      max={WORKOUT_LIMITS.restSec}
      step={15}
      onChange={(defaultRestSec) => updateSettings({ defaultRestSec })}
    />
  );
}
