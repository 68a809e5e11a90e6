import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import { useServices } from '@/state/AppModelContext';
import { useIsAppActive } from '@/state/deviceHooks';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps {
  size: number;
  color: ColorName;
}

interface TimeRingProps extends RingProps {
  durationMs: number;
  /** A running ring gives the time at which it started; a stopped one gives its elapsed time. */
  position: { startMs: number } | { elapsedMs: number };
  direction: 'drain' | 'fill';
}

/** An arc that follows the clock on the UI thread, without rendering again. */
export function TimeRing({
  size,
  color,
  durationMs,
  position,
  direction,
}: TimeRingProps): ReactNode {
  const palette = usePalette();
  const { getNowMs } = useServices().system;
  const isAppActive = useIsAppActive();
  const { circleProps, circumference } = getRingGeometry(size);
  const startMs = 'startMs' in position ? position.startMs : null;
  const stoppedElapsedMs = 'elapsedMs' in position ? position.elapsedMs : 0;
  const elapsedFraction = useSharedValue(stoppedElapsedMs / durationMs);

  // The animation clock stops while the phone sleeps, so `isAppActive` restarts the animation.
  useEffect(() => {
    const elapsedMs = startMs === null ? stoppedElapsedMs : getNowMs() - startMs;
    const fraction = Math.min(1, Math.max(0, elapsedMs / durationMs));
    elapsedFraction.set(fraction);
    if (startMs === null) return;
    const duration = (1 - fraction) * durationMs;
    elapsedFraction.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [elapsedFraction, startMs, stoppedElapsedMs, durationMs, getNowMs, isAppActive]);

  const arcProps = useAnimatedProps(() => {
    const hiddenFraction =
      direction === 'drain' ? elapsedFraction.get() : 1 - elapsedFraction.get();
    return { strokeDashoffset: circumference * hiddenFraction };
  });

  return (
    <Svg width={size} height={size} aria-hidden>
      <Circle {...circleProps} stroke={palette.surfaceRaised} />
      <AnimatedCircle
        {...circleProps}
        stroke={palette[color]}
        strokeDasharray={[circumference, circumference]}
        animatedProps={arcProps}
      />
    </Svg>
  );
}

interface CountRingProps extends RingProps {
  currentIndex: number;
  count: number;
}

/** A ring of `count` arcs: dim for those done, bright for the current one. */
export function CountRing({ size, color, currentIndex, count }: CountRingProps): ReactNode {
  const palette = usePalette();
  const { circleProps, circumference, strokeWidth } = getRingGeometry(size);
  const slotLength = circumference / count;
  const hasRoundCaps = slotLength > strokeWidth * 3;
  const gapLength = hasRoundCaps ? strokeWidth * 1.8 : 2;
  const arcLength = count === 1 ? circumference : slotLength - gapLength;

  return (
    <Svg width={size} height={size} aria-hidden>
      {Array.from({ length: count }, (_, index) => (
        <Circle
          key={index}
          {...circleProps}
          stroke={index <= currentIndex ? palette[color] : palette.surfaceRaised}
          strokeOpacity={index < currentIndex ? 0.42 : 1}
          strokeLinecap={hasRoundCaps ? 'round' : 'butt'}
          strokeDasharray={[arcLength, circumference - arcLength]}
          strokeDashoffset={circumference - index * slotLength - gapLength / 2}
        />
      ))}
    </Svg>
  );
}

function getRingGeometry(size: number): {
  circleProps: CircleProps;
  circumference: number;
  strokeWidth: number;
} {
  const strokeWidth = size * 0.048;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  return {
    strokeWidth,
    circumference: 2 * Math.PI * radius,
    circleProps: {
      cx: center,
      cy: center,
      r: radius,
      fill: 'none',
      strokeWidth,
      strokeLinecap: 'round',
      transform: `rotate(-90 ${center} ${center})`,
    },
  };
}
