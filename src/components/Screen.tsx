import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { defineStyles } from '@/theme/defineStyles';

import { AfterFirstFrame } from './AfterFirstFrame';
import { RoundButton } from './RoundButton';
import { StorageNotice } from './StorageNotice';
import { ThemedText } from './ThemedText';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
}

/**
 * The background and top safe area of a screen, with storage problems under its header.
 * Only the header is in the first frame, so the transition starts without waiting for the rest.
 */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <AfterFirstFrame>
        <StorageNotice />
        {children}
      </AfterFirstFrame>
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  leading: 'menu' | 'back';
  titleIcon?: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ title, leading, titleIcon, action }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leading === 'menu' ? (
        <RoundButton
          icon="menu"
          label={t('action.openMenu')}
          fill={null}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <RoundButton
          icon="arrow-left"
          label={t('action.back')}
          fill={null}
          onPress={() => navigation.goBack()}
        />
      )}
      {titleIcon}
      <ThemedText variant="title" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </ThemedText>
      {action}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 60,
    paddingHorizontal: 6,
  },
  title: { flex: 1, marginLeft: 3 },
}));
