import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Dial, DialDigits, PULSE_FROM_SEC } from '@/components/Dial';
import { TimeRing } from '@/components/Rings';
import type { RoundButtonProps } from '@/components/RoundButton';
import { TransportControls } from '@/components/TransportControls';
import { formatDuration } from '@/core/duration';
import { getTimerRemainingMs, getTimerStatus, type Timer } from '@/core/timers/timer';
import { t } from '@/i18n';
import { useAppStore } from '@/state/AppModelContext';
import { useClockValue } from '@/state/deviceHooks';

import { useDialSize, useStyles } from './TimerScreen.styles';

const APPEARANCES = {
  idle: { ringColor: 'accent', tag: undefined },
  running: { ringColor: 'accent', tag: undefined },
  paused: { ringColor: 'textMuted', tag: { text: t('run.paused'), color: 'text' } },
  finished: { ringColor: 'work', tag: { text: t('timer.finished'), color: 'work' } },
} as const;

export function CountdownPane(): ReactNode {
  const styles = useStyles();
  const dialSize = useDialSize(0.45);
  const { timer, startTimer, pauseTimer, resumeTimer, resetTimer } = useAppStore(
    'timer',
    (state) => state,
  );
  const { accumulatedMs, runningSinceMs } = timer.clock;
  const status = getTimerStatus(timer);
  const { ringColor, tag } = APPEARANCES[status];

  function getMainControl(): RoundButtonProps {
    if (status === 'running')
      return { icon: 'pause', label: t('action.pause'), onPress: pauseTimer };
    if (status === 'paused')
      return { icon: 'play', label: t('action.resume'), onPress: resumeTimer };
    return {
      icon: 'play',
      label: t('timer.restart'),
      onPress: () => void startTimer(timer.durationSec),
    };
  }

  const ring = (
    <TimeRing
      size={dialSize}
      color={ringColor}
      direction={status === 'finished' ? 'fill' : 'drain'}
      durationMs={timer.durationSec * 1_000}
      position={
        runningSinceMs === null
          ? { elapsedMs: accumulatedMs }
          : { startMs: runningSinceMs - accumulatedMs }
      }
    />
  );

  return (
    <>
      <View style={styles.dialArea}>
        <Dial
          size={dialSize}
          ring={ring}
          tag={tag}
          isMuted={status === 'paused'}
          caption={t('timer.total', { duration: formatDuration(timer.durationSec) })}
        >
          <RemainingTime timer={timer} dialSize={dialSize} />
        </Dial>
      </View>
      <ActionBar>
        <TransportControls
          color="accent"
          left={{ icon: 'restore', label: t('action.reset'), onPress: resetTimer }}
          center={getMainControl()}
        />
      </ActionBar>
    </>
  );
}

function RemainingTime({ timer, dialSize }: { timer: Timer; dialSize: number }): ReactNode {
  const isCounting = useIsFocused() && getTimerStatus(timer) === 'running';
  const remainingSec = useClockValue(
    (nowMs) => Math.ceil(getTimerRemainingMs(timer, nowMs) / 1_000),
    isCounting ? 50 : null,
  );
  return (
    <DialDigits
      dialSize={dialSize}
      text={formatDuration(remainingSec)}
      isPulsing={isCounting && remainingSec <= PULSE_FROM_SEC}
    />
  );
}
