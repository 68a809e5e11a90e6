import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { RunState } from '@/core/run/runState';
import { t } from '@/i18n';
import { formatRunPosition } from '@/i18n/formatWorkout';
import { useSetting } from '@/state/AppModelContext';

/** Tells a screen reader of each pause, and of each new segment that the voice does not speak. */
export function useSegmentAnnouncement(runState: RunState): void {
  const isVoiceOn = useSetting('voiceOn');
  const { entryCount } = runState;
  const isPaused = runState.pausedAtMs !== null;
  const position = formatRunPosition(runState);

  useEffect(() => {
    if (isPaused) AccessibilityInfo.announceForAccessibility(`${t('run.paused')}, ${position}`);
    else if (!isVoiceOn) AccessibilityInfo.announceForAccessibility(position);
  }, [entryCount, position, isPaused, isVoiceOn]);
}
