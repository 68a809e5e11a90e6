import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { TransportControls } from '@/components/TransportControls';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import type { RunState } from '@/core/run/runState';
import { getRunStatus } from '@/core/run/selectors';
import { t } from '@/i18n';
import { useAppStore } from '@/state/AppModelContext';

import { getPhaseColor } from './runLabels';
import { useStyles } from './RunScreen.styles';

interface Control {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function RunControls({ runState }: { runState: RunState }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppStore('run', (state) => state.dispatch);
  const { guardStyle, startGuard } = useDoubleTapGuard(false);
  const status = getRunStatus(runState);

  function completeSet(): void {
    startGuard();
    dispatch({ type: 'completeSet', segmentIndex: runState.segmentIndex });
  }

  const back: Control = {
    icon: 'skip-previous',
    label: t('action.back'),
    onPress: () => dispatch({ type: 'back' }),
  };
  const skip: Control = {
    icon: 'skip-next',
    label: t('run.skip'),
    onPress: () => dispatch({ type: 'skip' }),
  };
  const toggle: Control =
    status === 'paused'
      ? { icon: 'play', label: t('action.resume'), onPress: () => dispatch({ type: 'resume' }) }
      : { icon: 'pause', label: t('action.pause'), onPress: () => dispatch({ type: 'pause' }) };

  return (
    <View style={[styles.controls, guardStyle]}>
      {status === 'awaiting_reps' ? (
        <>
          <Touchable aria-label={t('action.done')} onPress={completeSet} style={styles.doneButton}>
            <Icon name="check-bold" size={30} color="onPhase" />
            <ThemedText
              variant="title"
              color="onPhase"
              allowFontScaling={false}
              style={styles.doneLabel}
            >
              {t('action.done')}
            </ThemedText>
          </Touchable>
          <View style={styles.setButtonRow}>
            {[back, toggle, skip].map((control) => (
              <PillButton key={control.label} {...control} isSmall style={styles.setButton} />
            ))}
          </View>
        </>
      ) : (
        <TransportControls
          left={back}
          center={toggle}
          right={skip}
          color={getPhaseColor(runState)}
        />
      )}
    </View>
  );
}
