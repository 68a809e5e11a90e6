import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Dial, DialDigits, PULSE_FROM_SEC } from '@/components/Dial';
import { CountRing, TimeRing } from '@/components/Rings';
import { formatDuration } from '@/core/duration';
import type { RunState } from '@/core/run/runState';
import { getCurrentSegment, getRemainingMs, getSegmentDurationMs } from '@/core/run/selectors';
import { t } from '@/i18n';
import { formatTarget } from '@/i18n/formatWorkout';
import { useClockValue } from '@/state/deviceHooks';

import { formatCounter, formatPhase, getPhaseColor } from './runLabels';
import { useStyles } from './RunScreen.styles';

/** Used until the first layout reports the available space. */
const INITIAL_SIZE = 160;

export function RunDial({ runState }: { runState: RunState }): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState(INITIAL_SIZE);
  const { pausedAtMs, segmentStartMs } = runState;
  const isPaused = pausedAtMs !== null;
  const color = isPaused ? 'textMuted' : getPhaseColor(runState);
  const segment = getCurrentSegment(runState);
  const repSet = segment?.durationSec === null ? segment : null;

  const ring = repSet ? (
    <CountRing
      size={size}
      color={color}
      currentIndex={repSet.repetitionIndex}
      count={repSet.repetitionCount}
    />
  ) : (
    <TimeRing
      size={size}
      color={color}
      direction="drain"
      durationMs={getSegmentDurationMs(runState) ?? 0}
      position={isPaused ? { elapsedMs: pausedAtMs - segmentStartMs } : { startMs: segmentStartMs }}
    />
  );

  return (
    <View
      style={styles.dialArea}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width - 32, layout.height))
      }
    >
      <Dial
        size={size}
        ring={ring}
        isMuted={isPaused}
        tag={{ text: formatPhase(runState), color: isPaused ? 'text' : color }}
        caption={formatCounter(runState)}
      >
        {repSet ? (
          <DialDigits
            dialSize={size}
            text={formatTarget(repSet.step) ?? t('run.noTarget')}
            color={isPaused ? 'textMuted' : 'text'}
          />
        ) : (
          <Countdown runState={runState} dialSize={size} />
        )}
      </Dial>
    </View>
  );
}

function Countdown({ runState, dialSize }: { runState: RunState; dialSize: number }): ReactNode {
  const isPaused = runState.pausedAtMs !== null;
  const remainingSec = useClockValue((nowMs) =>
    Math.ceil((getRemainingMs(runState, nowMs) ?? 0) / 1_000),
  );
  // The next segment replaces this one within a tick, so 0 would only flicker.
  const shownSec = Math.max(1, remainingSec);
  return (
    <DialDigits
      dialSize={dialSize}
      text={shownSec < 60 ? String(shownSec) : formatDuration(shownSec)}
      color={isPaused ? 'textMuted' : 'text'}
      isPulsing={!isPaused && shownSec <= PULSE_FROM_SEC}
    />
  );
}
