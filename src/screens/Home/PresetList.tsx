import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import { formatDuration } from '@/core/duration';
import { PRESETS } from '@/core/workout/presets';
import { getWorkoutTotals } from '@/core/workout/totals';
import { t } from '@/i18n';
import { useWorkoutNavigation } from '@/navigation/useWorkoutNavigation';

import { useStyles } from './HomeScreen.styles';

const PRESET_NAMES = Object.keys(PRESETS) as (keyof typeof PRESETS)[];

export function PresetList(): ReactNode {
  const styles = useStyles();
  const { editNewWorkout } = useWorkoutNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.presetScroll}
      contentContainerStyle={styles.presetRow}
    >
      {PRESET_NAMES.map((presetName) => {
        const preset = PRESETS[presetName];
        return (
          <Touchable
            key={presetName}
            onPress={() => editNewWorkout({ ...preset, source: 'preset' })}
            style={styles.presetCard}
          >
            <WorkoutProfile steps={preset.steps} height={22} />
            <ThemedText variant="rowTitle" style={styles.presetName}>
              {preset.name}
            </ThemedText>
            <ThemedText variant="detail" color="textMuted">
              {t(`home.presetDetail.${presetName}`)}
            </ThemedText>
            <ThemedText variant="numeral" style={styles.presetTotal}>
              {formatDuration(getWorkoutTotals(preset.steps).totalSec)}
            </ThemedText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
