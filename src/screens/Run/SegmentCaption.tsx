import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { ThemedText } from '@/components/ThemedText';
import type { RunState } from '@/core/run/runState';
import { getCurrentSegment } from '@/core/run/selectors';
import { isRestKind } from '@/core/workout/step';
import { t } from '@/i18n';
import { formatCombo } from '@/i18n/formatPhrase';
import { formatLabel, formatSetDetails, joinDetails } from '@/i18n/formatWorkout';
import { useAppStore } from '@/state/AppModelContext';

import { fitFontSize, LINE_HEIGHT } from './fitFontSize';
import { useStyles } from './RunScreen.styles';
import type { RunLayout } from './useRunLayout';

const REST_ADJUSTMENT_SEC = 15;
const REST_BUTTONS_WIDTH = 190;

interface SegmentCaptionProps {
  runState: RunState;
  layout: RunLayout;
}

/** The area under the ring: the label, load and note, or the ±15 s buttons of a rest. */
export function SegmentCaption({ runState, layout }: SegmentCaptionProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppStore('run', (state) => state.dispatch);
  const combo = useAppStore('run', (state) => state.currentCombo);
  const segment = getCurrentSegment(runState);
  const { contentWidth, labelHeight } = layout;
  const areaStyle = [styles.caption, { height: layout.captionHeight }];

  if (!segment) {
    return (
      <View style={areaStyle}>
        <FittedLabel text={runState.plan.workoutName} width={contentWidth} height={labelHeight} />
      </View>
    );
  }

  if (isRestKind(segment.kind)) {
    return (
      <View style={[areaStyle, styles.restRow]}>
        <PillButton
          label={t('run.shortenRest')}
          onPress={() => dispatch({ type: 'adjustRest', deltaSec: -REST_ADJUSTMENT_SEC })}
          style={styles.restButton}
        />
        {segment.label !== '' && (
          <View style={styles.restLabel}>
            <FittedLabel
              text={segment.label}
              width={contentWidth - REST_BUTTONS_WIDTH}
              height={labelHeight}
            />
          </View>
        )}
        <PillButton
          label={t('run.extendRest')}
          onPress={() => dispatch({ type: 'adjustRest', deltaSec: REST_ADJUSTMENT_SEC })}
          style={styles.restButton}
        />
      </View>
    );
  }

  const { step, side } = segment;
  const details =
    side === null ? formatSetDetails([step]) : joinDetails([step.load, t(`run.side.${side}`)]);
  return (
    <View style={areaStyle}>
      <FittedLabel
        text={combo ? formatCombo(combo) : formatLabel(segment)}
        width={contentWidth}
        height={labelHeight}
      />
      {details !== '' && (
        <ThemedText
          variant="numeral"
          color="work"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: layout.loadHeight / LINE_HEIGHT }}
        >
          {details}
        </ThemedText>
      )}
      {step.note !== undefined && (
        <ThemedText
          variant="caption"
          color="textMuted"
          isCentered
          allowFontScaling={false}
          numberOfLines={2}
        >
          {step.note}
        </ThemedText>
      )}
    </View>
  );
}

function FittedLabel({
  text,
  width,
  height,
}: {
  text: string;
  width: number;
  height: number;
}): ReactNode {
  return (
    <ThemedText
      variant="title"
      isCentered
      allowFontScaling={false}
      numberOfLines={3}
      style={{ fontSize: fitFontSize(text, width, height) }}
    >
      {text}
    </ThemedText>
  );
}
