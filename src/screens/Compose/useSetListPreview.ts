import { useMemo, useState } from 'react';

import { convertDayToSteps, getDayName } from '@/core/setList/convertDayToSteps';
import { parseSetList } from '@/core/setList/parseSetList';
import type { SetList, SetListDay } from '@/core/setList/types';
import type { WorkoutTemplate } from '@/core/workout/draft';
import { useSetting } from '@/state/AppModelContext';

export interface SetListPreviewModel {
  setList: SetList;
  /** Undefined when the text holds no sets. */
  selectedDay: SetListDay | undefined;
  selectDay: (dayIndex: number) => void;
  convertDay: (day: SetListDay) => WorkoutTemplate;
}

export function useSetListPreview(text: string): SetListPreviewModel {
  const defaultRestSec = useSetting('defaultRestSec');
  const [dayIndex, selectDay] = useState(0);
  const setList = useMemo(() => parseSetList(text), [text]);
  return {
    setList,
    selectedDay: setList.days[dayIndex] ?? setList.days[0],
    selectDay,
    convertDay: (day) => ({
      name: getDayName(day),
      type: 'strength',
      source: 'paste',
      steps: convertDayToSteps(day, defaultRestSec),
    }),
  };
}
