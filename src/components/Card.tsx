import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import type { Palette } from '@/theme/palettes';
import { RADIUS, SPACE } from '@/theme/tokens';

import { ThemedText } from './ThemedText';

interface CardProps extends PropsWithChildren {
  /** Text of the accent tab in the top left corner. */
  tab?: string;
  /** Treats each child as a row, with dividers between the rows. */
  hasRows?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tab, hasRows = false, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {tab !== undefined && (
        <View style={styles.tab}>
          <ThemedText variant="label" color="onAccent" role="heading" style={styles.tabText}>
            {tab}
          </ThemedText>
        </View>
      )}
      <View style={hasRows ? styles.rows : styles.content}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {hasRows && index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface CardSliceProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list, drawn so that adjacent slices look like one card. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <View style={[styles.divider, styles.sliceDivider]} />}
      {children}
    </View>
  );
}

export function getCardSurface(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  };
}

const useStyles = defineStyles((palette) => ({
  card: getCardSurface(palette),
  content: { padding: SPACE.card, gap: SPACE.gap },
  rows: { paddingHorizontal: SPACE.card },
  divider: { height: 1, backgroundColor: palette.outline },
  tab: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    paddingHorizontal: SPACE.card,
    paddingVertical: 5,
    backgroundColor: palette.accent,
    borderTopLeftRadius: RADIUS.card - 1,
    borderBottomRightRadius: RADIUS.card - 1,
  },
  tabText: { fontSize: 13 },
  slice: {
    overflow: 'hidden',
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  sliceDivider: { marginHorizontal: SPACE.card },
}));
