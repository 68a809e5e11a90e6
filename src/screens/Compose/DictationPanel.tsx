import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/Card';
import { RoundButton } from '@/components/RoundButton';
import { Tag } from '@/components/Tag';
import { ThemedText } from '@/components/ThemedText';
import { MAX_DICTATION_SEC } from '@/core/api/transcription';
import { formatDuration } from '@/core/duration';
import { t } from '@/i18n';
import { useScreenAwake } from '@/state/deviceHooks';
import { usePalette } from '@/theme/usePalette';

import { METER_HEIGHT, useStyles } from './ComposeScreen.styles';
import { LEVEL_COUNT, type DictationState } from './useDictation';

const MIN_BAR_HEIGHT = 5;

export function DictationPanel({ state }: { state: DictationState }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  // An automatic screen lock would discard the recording.
  useScreenAwake('dictation', true);
  return (
    <>
      <Card>
        {state.status === 'recording' ? (
          <View style={styles.dictationPanel}>
            <Tag text={t('dictation.listening')} color="accent" fontSize={19} />
            <LevelMeter levels={state.levels} />
            <View style={styles.elapsedRow}>
              <ThemedText role="timer" variant="numeral" style={styles.elapsed}>
                {formatDuration(Math.floor(state.elapsedMs / 1_000))}
              </ThemedText>
              <ThemedText variant="detail" color="textMuted">
                {t('dictation.limit', { duration: formatDuration(MAX_DICTATION_SEC) })}
              </ThemedText>
            </View>
            <RoundButton
              icon="stop"
              label={t('dictation.stop')}
              isLabelVisible
              size={80}
              fill="accent"
              iconColor="onAccent"
              onPress={state.stopRecording}
            />
          </View>
        ) : (
          <View style={styles.dictationPanel}>
            <Tag text={t('dictation.transcribing')} color="accent" fontSize={19} />
            <ActivityIndicator
              size="large"
              color={palette.accent}
              style={styles.transcribingSpinner}
            />
            <ThemedText color="textMuted" isCentered>
              {t('dictation.transcribingDetail')}
            </ThemedText>
          </View>
        )}
      </Card>
      <ThemedText variant="detail" color="textMuted" isCentered>
        {t('dictation.privacy')}
      </ThemedText>
    </>
  );
}

/** The newest level is on the right, and older ones fade toward the left. */
function LevelMeter({ levels }: { levels: number[] }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('dictation.level')} style={styles.meter}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => {
        const level = levels.at(index - LEVEL_COUNT) ?? 0;
        const height = Math.max(MIN_BAR_HEIGHT, level * METER_HEIGHT);
        return (
          <View
            key={index}
            style={[styles.meterBar, { height, opacity: 0.3 + (0.7 * index) / LEVEL_COUNT }]}
          />
        );
      })}
    </View>
  );
}
