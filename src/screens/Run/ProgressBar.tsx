import type { ReactNode } from 'react';
import { View } from 'react-native';

import { groupAdjacent } from '@/core/collections';
import { listProgressStatuses } from '@/core/run/progress';
import type { RunState } from '@/core/run/runState';
import { usePalette } from '@/theme/usePalette';

import { getPhaseColor } from './runLabels';
import { useStyles } from './RunScreen.styles';

/** Above this count, separate units would be too narrow to see, so the bar is continuous. */
const MAX_SEPARATE_UNIT_COUNT = 30;

export function ProgressBar({ runState }: { runState: RunState }): ReactNode {
  const styles = useStyles();
  const phaseStyle = { backgroundColor: usePalette()[getPhaseColor(runState)] };
  const statuses = listProgressStatuses(runState);
  const isContinuous = statuses.length > MAX_SEPARATE_UNIT_COUNT;
  const units = groupAdjacent(
    statuses,
    (previous, current) => isContinuous && previous === current,
  );
  const gap = isContinuous ? 0 : 3;
  return (
    <View aria-hidden style={[styles.progressRow, { gap }]}>
      {units.map((unit, index) => (
        <View
          key={index}
          style={[
            styles.progressUnit,
            { flex: unit.length, borderRadius: gap },
            unit[0] !== 'pending' && phaseStyle,
            unit[0] === 'done' && styles.doneUnit,
          ]}
        />
      ))}
    </View>
  );
}
