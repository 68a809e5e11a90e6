import { createStore, type StoreApi } from 'zustand';

import { formatDuration } from '@/core/duration';
import { IDLE_CLOCK, pauseClock, startClock } from '@/core/timers/elapsedClock';
import {
  DEFAULT_TIMER,
  getTimerRemainingMs,
  getTimerStatus,
  type Timer,
} from '@/core/timers/timer';
import { t } from '@/i18n';

import type { StoreDependencies } from './storeDependencies';

export interface TimerState {
  timer: Timer;
  loadTimer: () => Promise<void>;
  startTimer: (durationSec: number) => Promise<void>;
  pauseTimer: () => void;
  resumeTimer: () => void;
  resetTimer: () => void;
}

export function createTimerStore({
  services,
  repositories,
  saveRecord,
  getSettings,
}: StoreDependencies): StoreApi<TimerState> {
  const { audio, haptics, lifecycle, notifications } = services;
  const { getNowMs } = services.system;

  return createStore<TimerState>((set, get) => {
    let stopWaitingForZero: (() => void) | undefined;

    function applyTimer(timer: Timer): void {
      stopWaitingForZero?.();
      const remainingMs = getTimerRemainingMs(timer, getNowMs());
      const isRunning = getTimerStatus(timer) === 'running' && remainingMs > 0;
      stopWaitingForZero = isRunning ? waitForZero(remainingMs) : undefined;
      set({ timer: isRunning ? timer : { ...timer, clock: pauseClock(timer.clock, getNowMs()) } });
    }

    /** In the background, the notification sounds instead and the timer catches up on return. */
    function waitForZero(remainingMs: number): () => void {
      const isVisible = lifecycle.getStatus() !== 'background';
      const timeoutId = isVisible ? setTimeout(finishTimer, remainingMs) : undefined;
      const unsubscribe = lifecycle.subscribe(() => applyTimer(get().timer));
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    }

    function finishTimer(): void {
      updateTimer({ clock: { ...IDLE_CLOCK, accumulatedMs: get().timer.durationSec * 1_000 } });
      audio.playSound('finish');
      const strength = getSettings().haptics;
      if (strength !== 'off') haptics.pulse(strength);
    }

    function updateTimer(changes: Partial<Timer>): void {
      const timer = { ...get().timer, ...changes };
      applyTimer(timer);
      void saveRecord(repositories.timer, timer);
      syncNotification();
    }

    function syncNotification(): void {
      const { timer } = get();
      const nowMs = getNowMs();
      const notification = {
        fireAtMs: nowMs + getTimerRemainingMs(timer, nowMs),
        title: t('timer.finished'),
        body: t('timer.notification', { duration: formatDuration(timer.durationSec) }),
        hasSound: true,
      };
      const isRunning = getTimerStatus(timer) === 'running';
      notifications.replaceScheduled('timer', isRunning ? [notification] : []);
    }

    return {
      timer: DEFAULT_TIMER,
      loadTimer: async () => {
        const [timer = DEFAULT_TIMER] = await repositories.timer.readAll();
        applyTimer(timer);
        // A force stop on Android cancels the notification that the earlier process scheduled.
        syncNotification();
      },
      startTimer: async (durationSec) => {
        await notifications.requestPermission();
        updateTimer({ durationSec, clock: startClock(IDLE_CLOCK, getNowMs()) });
      },
      pauseTimer: () => updateTimer({ clock: pauseClock(get().timer.clock, getNowMs()) }),
      resumeTimer: () => updateTimer({ clock: startClock(get().timer.clock, getNowMs()) }),
      resetTimer: () => updateTimer({ clock: IDLE_CLOCK }),
    };
  });
}
