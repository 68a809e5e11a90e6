import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { SPACE } from '@/theme/tokens';

import { getCardSurface } from './Card';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps extends PropsWithChildren {
  title: string;
  detail: string;
  tone?: 'prepare' | 'danger';
  icon?: IconName;
}

/** An inline warning or error. Its children are the buttons that resolve it. */
export function Notice({
  title,
  detail,
  tone = 'prepare',
  icon = 'alert-circle-outline',
  children,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={[styles.notice, styles[tone]]}>
      <View accessible role="alert" style={styles.message}>
        <Icon name={icon} color={tone} />
        <View style={styles.text}>
          <ThemedText variant="rowTitle">{title}</ThemedText>
          <ThemedText variant="detail" color="textMuted">
            {detail}
          </ThemedText>
        </View>
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  notice: { ...getCardSurface(palette), padding: SPACE.card, gap: SPACE.gap },
  prepare: { borderColor: palette.prepare },
  danger: { borderColor: palette.danger },
  message: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
