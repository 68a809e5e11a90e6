import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StepContent } from '@/core/workout/step';
import { formatScheme, joinDetails } from '@/i18n/formatWorkout';
import { defineStyles } from '@/theme/defineStyles';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface PyramidSetsProps<S> {
  steps: S[];
  onSelect?: (step: S) => void;
}

/** Lists the steps of an exercise whose sets differ. It renders nothing for a single step. */
export function PyramidSets<S extends StepContent>({
  steps,
  onSelect,
}: PyramidSetsProps<S>): ReactNode {
  const styles = useStyles();
  if (steps.length < 2) return null;
  const Tile = onSelect ? Touchable : View;
  return (
    <View style={styles.tiles}>
      {steps.map((step, index) => (
        <Tile
          key={index}
          accessible
          aria-label={joinDetails([formatScheme([step]), step.load])}
          onPress={onSelect && (() => onSelect(step))}
          style={styles.tile}
        >
          <ThemedText variant="numeral" style={styles.scheme}>
            {formatScheme([step])}
          </ThemedText>
          {step.load !== undefined && (
            <ThemedText variant="caption" color="textMuted">
              {step.load}
            </ThemedText>
          )}
        </Tile>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: 12 },
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 58,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 10,
    backgroundColor: palette.surfaceRaised,
  },
  scheme: { fontSize: 18 },
}));
