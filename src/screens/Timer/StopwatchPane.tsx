import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { CardSlice } from '@/components/Card';
import { Dial, DialDigits } from '@/components/Dial';
import { EmptyRow } from '@/components/EmptyRow';
import { ListRow } from '@/components/ListRow';
import { TimeRing } from '@/components/Rings';
import { Tag } from '@/components/Tag';
import { ThemedText } from '@/components/ThemedText';
import { TransportControls } from '@/components/TransportControls';
import { formatDuration } from '@/core/duration';
import { getClockStatus, getElapsedMs } from '@/core/timers/elapsedClock';
import { listLaps, type Lap, type Stopwatch } from '@/core/timers/stopwatch';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/formatWorkout';
import { useAppStore } from '@/state/AppModelContext';
import { useClockValue } from '@/state/deviceHooks';

import { useDialSize, useStyles } from './TimerScreen.styles';

/** The ring fills once a minute. */
const RING_PERIOD_MS = 60_000;
/** Not a multiple of 10 ms, so that the last digit does not repeat. */
const REFRESH_INTERVAL_MS = 47;

export function StopwatchPane(): ReactNode {
  const styles = useStyles();
  const { stopwatch, startStopwatch, pauseStopwatch, addLap, resetStopwatch } = useAppStore(
    'stopwatch',
    (state) => state,
  );
  const status = getClockStatus(stopwatch.clock);
  const laps = listLaps(stopwatch.lapTotalsMs);
  const startLabel = t(status === 'idle' ? 'action.start' : 'action.resume');

  return (
    <>
      <StopwatchDial stopwatch={stopwatch} />
      <FlatList
        data={laps}
        keyExtractor={(lap) => String(lap.lapNumber)}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === laps.length - 1}>
            <LapRow lap={item} />
          </CardSlice>
        )}
        ListEmptyComponent={
          <EmptyRow
            icon="flag-outline"
            title={t('stopwatch.empty')}
            detail={t('stopwatch.emptyDetail')}
          />
        }
        style={styles.lapList}
        contentContainerStyle={styles.lapListContent}
      />
      <ActionBar>
        <TransportControls
          color="accent"
          left={{
            icon: 'restore',
            label: t('action.reset'),
            disabled: status !== 'paused',
            onPress: resetStopwatch,
          }}
          center={
            status === 'running'
              ? { icon: 'pause', label: t('action.pause'), onPress: pauseStopwatch }
              : { icon: 'play', label: startLabel, onPress: startStopwatch }
          }
          right={{
            icon: 'flag-outline',
            label: t('stopwatch.lap'),
            disabled: status !== 'running',
            onPress: addLap,
          }}
        />
      </ActionBar>
    </>
  );
}

function StopwatchDial({ stopwatch: { clock, lapTotalsMs } }: { stopwatch: Stopwatch }): ReactNode {
  const size = useDialSize(0.33);
  const status = getClockStatus(clock);
  const isCounting = useIsFocused() && status === 'running';
  const elapsedMs = useClockValue(
    (nowMs) => getElapsedMs(clock, nowMs),
    isCounting ? REFRESH_INTERVAL_MS : null,
  );
  const periodStartMs = elapsedMs - (elapsedMs % RING_PERIOD_MS);
  const position =
    clock.runningSinceMs === null
      ? { elapsedMs: elapsedMs - periodStartMs }
      : { startMs: clock.runningSinceMs - clock.accumulatedMs + periodStartMs };
  const lastTotalMs = lapTotalsMs.at(-1);

  return (
    <Dial
      size={size}
      ring={
        <TimeRing
          size={size}
          color="accent"
          direction="fill"
          durationMs={RING_PERIOD_MS}
          position={position}
        />
      }
      tag={status === 'paused' ? { text: t('run.paused'), color: 'text' } : undefined}
      isMuted={status === 'paused'}
      caption={
        lastTotalMs === undefined
          ? undefined
          : joinDetails([
              t('stopwatch.lapNumber', { number: lapTotalsMs.length + 1 }),
              formatLapTime(Math.max(0, elapsedMs - lastTotalMs)),
            ])
      }
    >
      <DialDigits
        dialSize={size}
        text={formatDuration(Math.floor(elapsedMs / 1_000))}
        suffix={formatHundredths(elapsedMs)}
      />
    </Dial>
  );
}

function LapRow({ lap }: { lap: Lap }): ReactNode {
  const styles = useStyles();
  const trailing = (
    <View style={styles.lapResult}>
      {lap.rank && (
        <Tag
          text={t(`stopwatch.${lap.rank}`)}
          color={lap.rank === 'fastest' ? 'work' : 'prepare'}
        />
      )}
      <ThemedText variant="numeral">{formatLapTime(lap.durationMs)}</ThemedText>
    </View>
  );
  return (
    <View accessible role="listitem" style={styles.lapRow}>
      <ListRow
        title={t('stopwatch.lapNumber', { number: lap.lapNumber })}
        detail={formatLapTime(lap.totalMs)}
        trailing={trailing}
      />
    </View>
  );
}

function formatHundredths(durationMs: number): string {
  return `.${String(Math.floor((durationMs % 1_000) / 10)).padStart(2, '0')}`;
}

function formatLapTime(durationMs: number): string {
  return formatDuration(Math.floor(durationMs / 1_000)) + formatHundredths(durationMs);
}
