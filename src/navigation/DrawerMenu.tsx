import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/BrandMark';
import { Icon, type IconName } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useIsCompactWindow } from '@/theme/useIsCompactWindow';

import type { DrawerRouteName } from './routes';

const ITEMS: { routeName: DrawerRouteName; icon: IconName }[] = [
  { routeName: 'Home', icon: 'home-variant' },
  { routeName: 'Timer', icon: 'timer-outline' },
  { routeName: 'History', icon: 'history' },
  { routeName: 'Calendar', icon: 'calendar-month-outline' },
  { routeName: 'Settings', icon: 'cog-outline' },
];

interface DrawerMenuProps {
  activeRouteName: string | undefined;
  navigation: DrawerContentComponentProps['navigation'];
}

export const DrawerMenu = memo(function DrawerMenu({
  activeRouteName,
  navigation,
}: DrawerMenuProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWindow();
  return (
    <View style={[styles.drawer, { paddingTop: insets.top }]}>
      {!isCompact && (
        <View style={styles.watermark}>
          <BrandMark size={290} />
        </View>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark size={48} />
          <View style={styles.text}>
            <ThemedText variant="title" style={styles.appName}>
              {t('app.name')}
            </ThemedText>
            <ThemedText variant="detail" color="textMuted">
              {t('app.tagline')}
            </ThemedText>
          </View>
        </View>
        {ITEMS.map(({ routeName, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'onAccent' : 'text';
          return (
            <Touchable
              key={routeName}
              role="menuitem"
              aria-label={t(`drawer.${routeName}`)}
              aria-selected={isActive}
              onPress={() => (isActive ? navigation.closeDrawer() : navigation.navigate(routeName))}
              style={[styles.item, isActive && styles.activeItem]}
            >
              <Icon name={icon} size={24} color={color} />
              <ThemedText variant="rowTitle" color={color} style={styles.text}>
                {t(`drawer.${routeName}`)}
              </ThemedText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  drawer: { flex: 1, overflow: 'hidden', borderRightWidth: 1, borderColor: palette.outline },
  watermark: { position: 'absolute', left: -50, bottom: -50, opacity: 0.09 },
  content: { gap: 6, padding: SPACE.card },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACE.gap,
    marginBottom: 10,
  },
  appName: { fontSize: 32 },
  text: { flex: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.card,
    minHeight: 52,
    paddingHorizontal: 18,
    borderRadius: RADIUS.full,
  },
  activeItem: { backgroundColor: palette.accent },
}));
