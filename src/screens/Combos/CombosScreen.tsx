import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyRow } from '@/components/EmptyRow';
import { getLengthError } from '@/components/FieldError';
import { LabeledInput } from '@/components/LabeledInput';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { BUILT_IN_COMBOS, MAX_COMBO_LENGTH, type CustomCombo } from '@/core/cues/combos';
import { t } from '@/i18n';
import { formatCombo } from '@/i18n/formatPhrase';
import { useAppStore, useServices } from '@/state/AppModelContext';

import { styles } from './CombosScreen.styles';

export function CombosScreen(): ReactNode {
  const { createId } = useServices().system;
  const { customCombos, addCombo, deleteCombo } = useAppStore('combos', (state) => state);
  const showMessage = useAppStore('messages', (state) => state.showMessage);
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';
  const isDuplicate = [...BUILT_IN_COMBOS, ...customCombos].some(
    (combo) => normalizeCombo(formatCombo(combo)) === normalizeCombo(text),
  );
  const error =
    isDuplicate && !isEmpty ? t('combos.duplicate') : getLengthError(text, MAX_COMBO_LENGTH);

  function submitCombo(): void {
    Keyboard.dismiss();
    if (isEmpty || error !== null) return;
    addCombo({ id: createId(), text: text.trim() });
    setText('');
  }

  function deleteWithUndo(combo: CustomCombo): void {
    deleteCombo(combo);
    showMessage({
      text: t('combos.deleted'),
      action: { label: t('action.undo'), onPress: () => addCombo(combo) },
    });
  }

  return (
    <Screen header={<ScreenHeader leading="back" title={t('combos.title')} />}>
      <ScrollBody>
        <View style={styles.form}>
          <LabeledInput
            label={t('combos.field')}
            placeholder={t('combos.placeholder')}
            value={text}
            error={error}
            autoCorrect={false}
            onChangeText={setText}
            onSubmitEditing={submitCombo}
            style={styles.input}
          />
          <PillButton
            tone="primary"
            label={t('combos.add')}
            disabled={isEmpty}
            onPress={submitCombo}
            style={styles.addButton}
          />
        </View>

        <SectionTitle text={t('combos.custom')} />
        {customCombos.length === 0 ? (
          <EmptyRow
            icon="boxing-glove"
            title={t('combos.empty')}
            detail={t('combos.emptyDetail')}
          />
        ) : (
          <Card hasRows>
            {customCombos.map((combo) => (
              <ListRow
                key={combo.id}
                title={combo.text}
                trailing={
                  <RoundButton
                    icon="trash-can-outline"
                    label={t('combos.deleteCombo', { text: combo.text })}
                    fill={null}
                    iconColor="textMuted"
                    onPress={() => deleteWithUndo(combo)}
                    style={styles.deleteButton}
                  />
                }
              />
            ))}
          </Card>
        )}

        <SectionTitle text={t('combos.builtIn')} />
        <Card hasRows>
          {BUILT_IN_COMBOS.map(formatCombo).map((title) => (
            <ListRow key={title} title={title} />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}

/** Makes "Jab-Cross" and "jab – cross" equal. */
function normalizeCombo(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s,–—-]+/g, ' ')
    .trim();
}
