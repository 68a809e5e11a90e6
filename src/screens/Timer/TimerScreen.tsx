import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceGroup } from '@/components/ChoiceGroup';
import { Screen, ScreenHeader } from '@/components/Screen';
import { getClockStatus } from '@/core/timers/elapsedClock';
import { t } from '@/i18n';
import { useAppStore, useSetting } from '@/state/AppModelContext';
import { useScreenAwake } from '@/state/deviceHooks';

import { CountdownPane } from './CountdownPane';
import { StopwatchPane } from './StopwatchPane';
import { useStyles } from './TimerScreen.styles';
import { TimerSetup } from './TimerSetup';

const TABS = ['timer', 'stopwatch'] as const;

export function TimerScreen(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const timerStatus = useAppStore('timer', (state) => getClockStatus(state.timer.clock));
  const stopwatchStatus = useAppStore('stopwatch', (state) =>
    getClockStatus(state.stopwatch.clock),
  );
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    stopwatchStatus === 'running' ? 'stopwatch' : 'timer',
  );
  const visibleStatus = tab === 'timer' ? timerStatus : stopwatchStatus;
  useScreenAwake('timer', useSetting('keepAwake') && isFocused && visibleStatus === 'running');

  return (
    <Screen header={<ScreenHeader leading="menu" title={t(`${tab}.title`)} />}>
      <View style={styles.tabs}>
        <ChoiceGroup
          variant="tabs"
          label={t('drawer.Timer')}
          options={TABS}
          value={tab}
          formatOption={(option) => t(`${option}.title`)}
          onChange={setTab}
        />
      </View>
      {tab === 'timer' && (timerStatus === 'idle' ? <TimerSetup /> : <CountdownPane />)}
      {tab === 'stopwatch' && <StopwatchPane />}
    </Screen>
  );
}
