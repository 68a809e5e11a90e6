import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

/** An open progress ring around three list lines. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" aria-hidden>
      <Path
        d="M50 8A42 42 0 1 1 9.43 39.13"
        stroke={palette.accent}
        strokeWidth={11}
        strokeLinecap="round"
      />
      <Path
        d="M32 35H68M32 50H68M32 65H53"
        stroke={palette.text}
        strokeWidth={8.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
