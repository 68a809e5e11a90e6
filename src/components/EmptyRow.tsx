import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface EmptyRowProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** The empty state of a list that shares its screen with the control that fills it. */
export function EmptyRow({ icon, title, detail }: EmptyRowProps): ReactNode {
  const styles = useStyles();
  const iconCircle = (
    <View style={styles.iconCircle}>
      <Icon name={icon} size={24} />
    </View>
  );
  return (
    <View style={styles.frame}>
      <ListRow leading={iconCircle} title={title} detail={detail} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: {
    paddingHorizontal: SPACE.card,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  iconCircle: { padding: 10, borderRadius: RADIUS.full, backgroundColor: palette.surfaceRaised },
}));
