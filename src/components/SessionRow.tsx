import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatDuration } from '@/core/duration';
import type { Session } from '@/core/history/session';
import { t } from '@/i18n';
import { formatTimeOfDay } from '@/i18n/formatTime';
import { useAppModel } from '@/state/AppModelContext';
import { defineStyles } from '@/theme/defineStyles';
import { SPACE } from '@/theme/tokens';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** A session in a list. A tap opens its Summary; a swipe deletes it, with Undo. */
export const SessionRow = memo(function SessionRow({ session }: { session: Session }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { services, stores } = useAppModel();
  const [isSwiping, setIsSwiping] = useState(false);
  const startedAtMs = Date.parse(session.startedAt);
  const duration = formatDuration(session.totalSec);
  const status = t(`history.status.${session.status}`);

  function deleteSession(): void {
    stores.sessions.getState().deleteSession(session);
    stores.messages.getState().showMessage({
      text: t('history.deleted'),
      action: {
        label: t('action.undo'),
        onPress: () => void stores.sessions.getState().saveSession(session),
      },
    });
  }

  function openSummary(): void {
    if (!isSwiping) navigation.navigate('Summary', { sessionId: session.id });
  }

  const dateTile = (
    <View style={styles.dateTile}>
      <ThemedText
        variant="overline"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
        style={styles.weekday}
      >
        {format(startedAtMs, 'EEE')}
      </ThemedText>
      <ThemedText variant="numeral" style={styles.dayOfMonth}>
        {format(startedAtMs, 'd')}
      </ThemedText>
    </View>
  );
  const detail = (
    <>
      {`${formatTimeOfDay(startedAtMs, services.system.has24HourClock())} · `}
      <ThemedText variant="detail" color={session.status === 'completed' ? 'work' : 'prepare'}>
        {status}
      </ThemedText>
    </>
  );

  return (
    <ReanimatedSwipeable
      rightThreshold={96}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={deleteSession}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.deleteAction}>
          <Icon name="trash-can-outline" size={26} color="onPhase" />
        </View>
      )}
    >
      <Touchable
        aria-label={[session.workoutName, format(startedAtMs, 'PPPPp'), duration, status].join(
          ', ',
        )}
        accessibilityActions={[{ name: 'delete', label: t('action.delete') }]}
        onAccessibilityAction={deleteSession}
        onPress={openSummary}
      >
        <ListRow leading={dateTile} title={session.workoutName} detail={detail} value={duration} />
      </Touchable>
    </ReanimatedSwipeable>
  );
});

const useStyles = defineStyles((palette) => ({
  row: { paddingHorizontal: SPACE.card, paddingVertical: 3, backgroundColor: palette.surface },
  dateTile: {
    minWidth: 46,
    alignItems: 'center',
    padding: 4,
    borderRadius: 12,
    backgroundColor: palette.surfaceRaised,
  },
  weekday: { fontSize: 11, letterSpacing: 0.6 },
  dayOfMonth: { fontSize: 21 },
  deleteAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    backgroundColor: palette.danger,
  },
}));
