import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { PromptDialog } from '@/components/PromptDialog';
import { getCurrentSegment } from '@/core/run/selectors';
import { t } from '@/i18n';
import { useAppStore, useSetting } from '@/state/AppModelContext';
import { useScreenAwake } from '@/state/deviceHooks';

import { LockedHint, LockOverlay } from './LockOverlay';
import { ProgressBar } from './ProgressBar';
import { RunControls } from './RunControls';
import { RunDial } from './RunDial';
import { RunExit } from './RunExit';
import { RunHeader } from './RunHeader';
import { useStyles } from './RunScreen.styles';
import { SegmentCaption } from './SegmentCaption';
import { UpNextBanner } from './UpNextBanner';
import { useAutoDim } from './useAutoDim';
import { useRunLayout } from './useRunLayout';
import { useSegmentAnnouncement } from './useSegmentAnnouncement';
import { useShakeToPause } from './useShakeToPause';

export function RunScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runState = useAppStore('run', (state) => state.runState);
  const dispatch = useAppStore('run', (state) => state.dispatch);
  if (runState === null) throw new Error('RunScreen requires runState; call startRun first');

  const layout = useRunLayout(runState.plan.steps);
  const [isLocked, setIsLocked] = useState(false);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const restoreBrightness = useAutoDim(runState);
  useScreenAwake('run', useSetting('keepAwake'));
  useShakeToPause(runState);
  useSegmentAnnouncement(runState);

  function endRun(): void {
    setIsConfirmingEnd(false);
    dispatch({ type: 'end' });
  }

  return (
    <View testID="run-screen" onTouchStart={restoreBrightness} style={styles.screen}>
      <View
        aria-hidden={isLocked}
        style={[
          styles.content,
          isLocked && styles.inert,
          {
            gap: layout.gap,
            paddingTop: insets.top + 8,
            paddingBottom: insets.bottom + layout.gap,
          },
        ]}
      >
        <RunHeader
          runState={runState}
          isLocked={isLocked}
          onEnd={() => setIsConfirmingEnd(true)}
          onLock={() => setIsLocked(true)}
        />
        <AfterFirstFrame>
          <ProgressBar runState={runState} />
          <RunDial runState={runState} />
          <SegmentCaption runState={runState} layout={layout} />
          <UpNextBanner runState={runState} layout={layout} />
          <View style={{ height: layout.controlsHeight }}>
            {isLocked ? <LockedHint /> : <RunControls runState={runState} />}
          </View>
        </AfterFirstFrame>
      </View>
      <RunExit isLocked={isLocked} onExitAttempt={() => setIsConfirmingEnd(true)} />
      {isLocked && <LockOverlay onUnlock={() => setIsLocked(false)} />}
      {isConfirmingEnd && (
        <PromptDialog
          title={t('run.endTitle')}
          detail={t(getCurrentSegment(runState) ? 'run.endDetail' : 'run.endBeforeStartDetail')}
          cancelLabel={t('run.keepGoing')}
          confirmLabel={t('run.endWorkout')}
          onCancel={() => setIsConfirmingEnd(false)}
          onConfirm={endRun}
        />
      )}
    </View>
  );
}
