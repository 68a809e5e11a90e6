import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Card } from '@/components/Card';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { Dial, DialDigits } from '@/components/Dial';
import { FieldError } from '@/components/FieldError';
import { CountRing } from '@/components/Rings';
import { ScrollBody } from '@/components/ScrollBody';
import { StepperRow } from '@/components/StepperRow';
import { TransportControls } from '@/components/TransportControls';
import { useRegistrations } from '@/components/useRegistrations';
import { formatDuration } from '@/core/duration';
import { MAX_TIMER_MINUTES, timerSchema } from '@/core/timers/timer';
import { t } from '@/i18n';
import { useAppStore } from '@/state/AppModelContext';
import { useIsCompactWindow } from '@/theme/useIsCompactWindow';

import { useDialSize, useStyles } from './TimerScreen.styles';

const QUICK_CHOICES_SEC = [30, 60, 90, 180, 300, 600];

export function TimerSetup(): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const dialSize = useDialSize(0.31);
  const { timer, startTimer } = useAppStore('timer', (state) => state);
  const [durationSec, setDurationSec] = useState(timer.durationSec);
  const [hasInvalidInput, registerInvalidInput] = useRegistrations();
  // Part of the steppers' key, so that a quick choice also discards invalid typed text.
  const [quickChoiceCount, setQuickChoiceCount] = useState(0);
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  const isInRange = timerSchema.shape.durationSec.safeParse(durationSec).success;
  const digits = <DialDigits dialSize={dialSize} text={formatDuration(durationSec)} />;

  function chooseDuration(chosenSec: number): void {
    Keyboard.dismiss();
    setDurationSec(chosenSec);
    setQuickChoiceCount(quickChoiceCount + 1);
  }

  return (
    <>
      <ScrollBody hasActionBar>
        <View style={styles.dialArea}>
          {isCompact ? (
            digits
          ) : (
            <Dial
              size={dialSize}
              ring={<CountRing size={dialSize} color="accent" currentIndex={0} count={1} />}
            >
              {digits}
            </Dial>
          )}
        </View>
        <ChoiceGroup
          variant="segments"
          label={t('timer.quickChoices')}
          options={QUICK_CHOICES_SEC}
          value={durationSec}
          formatOption={formatDuration}
          onChange={chooseDuration}
        />
        <Card key={quickChoiceCount} hasRows>
          <StepperRow
            label={t('timer.minutes')}
            value={minutes}
            min={0}
            max={MAX_TIMER_MINUTES}
            onChange={(value) => setDurationSec(value * 60 + seconds)}
            registerInvalidInput={registerInvalidInput}
          />
          <StepperRow
            label={t('timer.seconds')}
            value={seconds}
            min={0}
            max={59}
            step={5}
            onChange={(value) => setDurationSec(minutes * 60 + value)}
            registerInvalidInput={registerInvalidInput}
          />
        </Card>
        {!isInRange && <FieldError message={t('timer.outOfRange', { max: MAX_TIMER_MINUTES })} />}
      </ScrollBody>
      <ActionBar>
        <TransportControls
          color="accent"
          center={{
            icon: 'play',
            label: t('action.start'),
            disabled: !isInRange || hasInvalidInput,
            onPress: () => void startTimer(durationSec),
          }}
        />
      </ActionBar>
    </>
  );
}
