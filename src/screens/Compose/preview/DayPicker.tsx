import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ChoiceGroup } from '@/components/ChoiceGroup';
import { PillButton } from '@/components/PillButton';
import { getDayName } from '@/core/setList/convertDayToSteps';
import type { SetListDay } from '@/core/setList/types';
import { createWorkout } from '@/core/workout/draft';
import { findExceededLimit, getWorkoutTotals } from '@/core/workout/totals';
import { t } from '@/i18n';
import { useAppModel } from '@/state/AppModelContext';

import type { SetListPreviewModel } from '../useSetListPreview';
import { useStyles } from './SetListPreview.styles';

interface DayPickerProps {
  model: SetListPreviewModel;
  selectedDay: SetListDay;
}

export function DayPicker({ model, selectedDay }: DayPickerProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { services, stores } = useAppModel();
  const { days } = model.setList;
  const dayNames = days.map(getDayName);

  function saveAllDays(): void {
    const { showMessage } = stores.messages.getState();
    const templates = days.map(model.convertDay);
    const oversizedTemplate = templates.find(({ steps }) =>
      findExceededLimit(getWorkoutTotals(steps)),
    );
    if (oversizedTemplate) {
      model.selectDay(templates.indexOf(oversizedTemplate));
      showMessage({ text: t('preview.dayTooLong', { name: oversizedTemplate.name }) });
      return;
    }
    const nowMs = services.system.getNowMs();
    for (const [dayIndex, template] of templates.entries()) {
      // Home lists the newest first, so each later day is made one millisecond older.
      const workout = createWorkout(template, services.system.createId, nowMs - dayIndex);
      void stores.workouts.getState().saveWorkout(workout);
    }
    stores.compose.getState().setText('');
    showMessage({ text: t('preview.savedAll', { count: days.length }) });
    navigation.goBack();
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.dayScroll}
        contentContainerStyle={styles.dayScrollContent}
      >
        <ChoiceGroup
          variant="chips"
          label={t('preview.days')}
          options={[...days.keys()]}
          value={days.indexOf(selectedDay)}
          formatOption={(dayIndex) => dayNames[dayIndex] ?? ''}
          onChange={model.selectDay}
        />
      </ScrollView>
      <PillButton
        isSmall
        icon="content-save-all-outline"
        label={t('preview.saveAll', { count: days.length })}
        onPress={saveAllDays}
      />
    </>
  );
}
