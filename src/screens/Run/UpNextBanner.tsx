import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { formatDuration } from '@/core/duration';
import type { RunState } from '@/core/run/runState';
import { getNextSegment } from '@/core/run/selectors';
import type { Segment } from '@/core/workout/expandWorkout';
import { t } from '@/i18n';
import { formatLabel, formatTarget, joinDetails } from '@/i18n/formatWorkout';
import { KIND_COLORS, SPACE } from '@/theme/tokens';

import { fitFontSize } from './fitFontSize';
import { formatRepUnit } from './runLabels';
import { useStyles } from './RunScreen.styles';
import type { RunLayout } from './useRunLayout';

/** The heading and the space above and below the text. */
const HEADING_HEIGHT = 26;

interface UpNextBannerProps {
  runState: RunState;
  layout: RunLayout;
}

export function UpNextBanner({ runState, layout }: UpNextBannerProps): ReactNode {
  const styles = useStyles();
  const segment = getNextSegment(runState);
  const heading = joinDetails([
    t('run.upNext'),
    segment?.kind === 'set' && t('run.nextSet', { number: segment.repetitionIndex + 1 }),
  ]);
  const label = segment ? formatLabel(segment) : t('run.finish');
  const amount = segment ? formatAmount(segment) : '';
  const textWidth = layout.contentWidth - 2 * SPACE.card - SPACE.gap;
  const fittedSize = fitFontSize(label + amount, textWidth, layout.upNextHeight - HEADING_HEIGHT);
  const textProps = {
    allowFontScaling: false,
    numberOfLines: 2,
    style: { fontSize: Math.min(fittedSize, layout.upNextHeight * 0.38) },
  };

  return (
    <View
      accessible
      aria-label={`${heading}: ${joinDetails([label, amount])}`}
      style={[styles.upNext, { height: layout.upNextHeight }]}
    >
      <View style={styles.fill}>
        <ThemedText
          variant="overline"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {heading}
        </ThemedText>
        <ThemedText variant="title" {...textProps}>
          {label}
        </ThemedText>
      </View>
      <View style={styles.upNextAmount}>
        {segment ? (
          <ThemedText variant="numeral" color={KIND_COLORS[segment.kind]} {...textProps}>
            {amount}
          </ThemedText>
        ) : (
          <Icon name="flag-checkered" size={28} color="accent" />
        )}
      </View>
    </View>
  );
}

/** Returns "0:10", "10 reps" or "6–8 × 80 kg". */
function formatAmount(segment: Segment): string {
  if (segment.durationSec !== null) return formatDuration(segment.durationSec);
  const target = formatTarget(segment.step);
  const { load } = segment.step;
  if (target === null) return load ?? '';
  return load === undefined ? `${target} ${formatRepUnit(segment) ?? ''}` : `${target} × ${load}`;
}
