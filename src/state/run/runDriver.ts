import type { RunCommand } from '@/core/run/reduceRun';
import type { RunState } from '@/core/run/runState';
import { getActiveDeadlineMs, getRunStatus, getSegmentElapsedMs } from '@/core/run/selectors';
import { hasBackgroundCues } from '@/core/settings';
import { formatRunPosition } from '@/i18n/formatWorkout';

import type { StoreDependencies } from '../storeDependencies';
import { createCuePlayer, type ComboOptions } from './cuePlayer';
import { listRunNotifications } from './runNotifications';

const TICK_INTERVAL_MS = 50;
/** The loop runs this far into a rep set, or a locked phone could suspend its announcement. */
const SET_ANNOUNCEMENT_MS = 10_000;

export interface RunDriver {
  /** Updates the audio session and the pending notifications, then plays the cues that are due. */
  syncDevice: (runState: RunState, nowMs: number) => void;
  stop: () => void;
}

/** Connects one run to the device: it supplies the ticks, in the foreground and while locked. */
export function startRunDriver(
  dependencies: StoreDependencies,
  dispatch: (command: RunCommand) => void,
  comboOptions: ComboOptions,
): RunDriver {
  const { services, getSettings } = dependencies;
  const { audio, lifecycle, notifications, speech } = services;
  const dispatchTick = (): void => dispatch({ type: 'tick' });
  const isInBackground = (): boolean => lifecycle.getStatus() === 'background';
  // In the background, a tick without the audio loop would cancel a notification and play nothing.
  const dispatchForegroundTick = (): void => {
    if (!isInBackground()) dispatchTick();
  };

  const intervalId = setInterval(dispatchForegroundTick, TICK_INTERVAL_MS);
  const unsubscribeFromLifecycle = lifecycle.subscribe(dispatchForegroundTick);
  const audioSession = audio.openSession({
    onTick: dispatchTick,
    onPauseRequest: () => dispatch({ type: 'pause' }),
    onResumeRequest: () => dispatch({ type: 'resume' }),
  });

  const playDueCues = createCuePlayer(dependencies, comboOptions);
  let syncedState: RunState | undefined;

  function applyStateChange(runState: RunState): void {
    syncedState = runState;
    audioSession.setNowPlaying({
      title: runState.plan.workoutName,
      subtitle: formatRunPosition(runState),
    });
    if (runState.pausedAtMs !== null || runState.outcome?.status === 'ended_early') speech.stop();

    // A run that completes in the background still owes the athlete its finish notification.
    if (runState.outcome?.status === 'completed' && isInBackground()) return;
    notifications.replaceScheduled('run', listRunNotifications(runState, getSettings()));
  }

  return {
    syncDevice: (runState, nowMs) => {
      audioSession.setLooping(hasBackgroundCues(getSettings()) && hasPendingCues(runState, nowMs));
      if (runState !== syncedState) applyStateChange(runState);
      playDueCues(runState, nowMs);
    },

    stop: () => {
      clearInterval(intervalId);
      unsubscribeFromLifecycle();
      audioSession.close();
    },
  };
}

function hasPendingCues(runState: RunState, nowMs: number): boolean {
  return getRunStatus(runState) === 'awaiting_reps'
    ? getSegmentElapsedMs(runState, nowMs) < SET_ANNOUNCEMENT_MS
    : getActiveDeadlineMs(runState) !== null;
}
