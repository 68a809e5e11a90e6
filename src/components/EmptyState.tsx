import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail: string;
  actionLabel: string;
  onAction: () => void;
}

export function EmptyState({
  icon,
  title,
  detail,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={34} color="accent" />
      </View>
      <ThemedText variant="title" isCentered role="heading">
        {title}
      </ThemedText>
      <ThemedText color="textMuted" isCentered style={styles.detail}>
        {detail}
      </ThemedText>
      <PillButton
        isSmall
        tone="primary"
        label={actionLabel}
        onPress={onAction}
        style={styles.action}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 20 },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 6,
    borderRadius: RADIUS.full,
    backgroundColor: palette.surfaceRaised,
  },
  detail: { maxWidth: 290 },
  action: { marginTop: 12, paddingHorizontal: 24 },
}));
