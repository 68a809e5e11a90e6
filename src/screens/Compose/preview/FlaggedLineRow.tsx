import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { ThemedText } from '@/components/ThemedText';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import type { SourceLine } from '../sourceLines';
import { SchemeForm, type Scheme } from './SchemeForm';
import { useStyles } from './SetListPreview.styles';

interface FlaggedLineRowProps {
  line: SourceLine;
  onEdit: () => void;
  onAddScheme: (scheme: Scheme) => void;
  onDismiss: () => void;
}

export function FlaggedLineRow({
  line,
  onEdit,
  onAddScheme,
  onDismiss,
}: FlaggedLineRowProps): ReactNode {
  const styles = useStyles();
  const [isAddingSets, setIsAddingSets] = useState(false);
  const { lineNumber } = line;
  return (
    <View>
      <View style={styles.flaggedRow}>
        <Touchable
          accessibilityHint={t('preview.editLineHint')}
          onPress={onEdit}
          style={styles.flaggedText}
        >
          <ThemedText variant="rowTitle" numberOfLines={2}>
            {line.text}
          </ThemedText>
          <ThemedText variant="detail" color="prepare">
            {t('preview.noSetsOnLine', { lineNumber })}
          </ThemedText>
        </Touchable>
        {!isAddingSets && (
          <PillButton isSmall label={t('preview.addSets')} onPress={() => setIsAddingSets(true)} />
        )}
        <RoundButton
          icon="close"
          label={t('preview.dismissLine', { lineNumber })}
          fill={null}
          iconColor="textMuted"
          onPress={onDismiss}
        />
      </View>
      {isAddingSets && <SchemeForm onSubmit={onAddScheme} />}
    </View>
  );
}
