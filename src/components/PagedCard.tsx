import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { t } from '@/i18n';

import { useIsFirstFrame } from './AfterFirstFrame';
import { Card } from './Card';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** After a paste, no more rows than this fit above the keyboard. */
const FIRST_FRAME_COUNT = 3;
const SHOW_MORE_COUNT = 40;

interface PagedCardProps<Item> {
  items: Item[];
  pageSize: number;
  renderItem: (item: Item) => ReactNode;
  tab?: string;
  style?: StyleProp<ViewStyle>;
}

/** A card that starts with `pageSize` rows, so a long list in a scroll view stays fast. */
export function PagedCard<Item>({
  items,
  pageSize,
  renderItem,
  tab,
  style,
}: PagedCardProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const renderedCount = useIsFirstFrame() ? Math.min(FIRST_FRAME_COUNT, pageSize) : visibleCount;
  const hiddenCount = items.length - visibleCount;
  return (
    <Card hasRows tab={tab} style={style}>
      {items.slice(0, renderedCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Touchable
          onPress={() => setVisibleCount(visibleCount + SHOW_MORE_COUNT)}
          style={styles.showMore}
        >
          <ThemedText variant="label" color="accent">
            {t('action.showMore', { count: hiddenCount })}
          </ThemedText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  showMore: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});
