import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { useStyles } from './HomeScreen.styles';

const SHORTCUTS = [
  { screen: 'Timer', icon: 'timer-outline', label: t('timer.title') },
  { screen: 'History', icon: 'history', label: t('history.title') },
  { screen: 'Calendar', icon: 'calendar-month-outline', label: t('calendar.title') },
] as const;

export function ShortcutRow(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.shortcutRow}>
      {SHORTCUTS.map(({ screen, icon, label }) => (
        <Touchable
          key={screen}
          aria-label={label}
          onPress={() => navigation.navigate('Main', { screen })}
          style={styles.shortcut}
        >
          <Icon name={icon} size={20} color="accent" />
          <ThemedText variant="label">{label}</ThemedText>
        </Touchable>
      ))}
    </View>
  );
}
