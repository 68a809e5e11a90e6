import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { sumBy } from '@/core/collections';
import { expandWorkout, type Segment } from '@/core/workout/expandWorkout';
import type { StepContent, StepKind } from '@/core/workout/step';
import { KIND_COLORS } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

/** The duration that a set awaiting Done is drawn with. */
const NOMINAL_REP_SET_SEC = 30;

const HEIGHT_FRACTIONS: Record<StepKind, number> = {
  work: 1,
  set: 1,
  round: 1,
  warmup: 0.6,
  cooldown: 0.6,
  rest: 0.35,
  corner: 0.35,
};

interface WorkoutProfileProps {
  steps: StepContent[];
  height: number;
}

/** Draws the shape of a workout: one bar per segment, tall for effort and low for rest. */
export function WorkoutProfile({ steps, height }: WorkoutProfileProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {[...buildPathsByKind(expandWorkout(steps), width, height)].map(([kind, path]) => (
            <Path key={kind} d={path} fill={palette[KIND_COLORS[kind]]} />
          ))}
        </Svg>
      )}
    </View>
  );
}

/** One path per kind keeps 200 bars down to a few native views. */
function buildPathsByKind(
  segments: Segment[],
  width: number,
  height: number,
): Map<StepKind, string> {
  const gap = Math.min(2, (width / segments.length) * 0.25);
  const widthPerWeight = (width - gap * (segments.length - 1)) / sumBy(segments, getWeight);
  const pathsByKind = new Map<StepKind, string>();
  let x = 0;
  for (const segment of segments) {
    const barWidth = getWeight(segment) * widthPerWeight;
    const barHeight = height * HEIGHT_FRACTIONS[segment.kind];
    const bar = buildRoundedRectangle(x, height - barHeight, barWidth, barHeight);
    pathsByKind.set(segment.kind, (pathsByKind.get(segment.kind) ?? '') + bar);
    x += barWidth + gap;
  }
  return pathsByKind;
}

/** Grows slower than the duration, so a short sprint stays visible beside a long warm-up. */
function getWeight(segment: Segment): number {
  return (segment.durationSec ?? NOMINAL_REP_SET_SEC) ** 0.7;
}

function buildRoundedRectangle(x: number, y: number, width: number, height: number): string {
  const radius = Math.min(3, width / 2);
  const formatCorner = (xSign: number, ySign: number): string =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${formatCorner(1, 1)}`,
    `V${y + height - radius}${formatCorner(-1, 1)}`,
    `H${x + radius}${formatCorner(-1, -1)}`,
    `V${y + radius}${formatCorner(1, -1)}`,
  ].join('');
}
