import { getLast } from '@/core/collections';
import { formatDuration } from '@/core/duration';
import type { SetListDay, SetListWarning } from '@/core/setList/types';
import { groupIntoBlocks, type Exercise } from '@/core/workout/blocks';
import type { StepContent } from '@/core/workout/step';
import { t } from '@/i18n';
import { formatGroupName, formatRest, formatSetDetails, joinDetails } from '@/i18n/formatWorkout';

const GROUP_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface PreviewRow {
  firstStepIndex: number;
  exercise: Exercise;
  /** "A1", "A2" and so on for the members of a group. */
  groupTag: string | null;
  detail: string;
  warnings: string[];
  lineNumber: number;
}

/** Lists one row per exercise. `steps` holds one step for each entry of `day`. */
export function listPreviewRows(day: SetListDay, steps: StepContent[]): PreviewRow[] {
  const rows: PreviewRow[] = [];
  let stepCount = 0;
  let groupCount = 0;

  for (const block of groupIntoBlocks(steps)) {
    const groupLetter =
      block.length > 1 ? GROUP_LETTERS.charAt(groupCount++ % GROUP_LETTERS.length) : null;
    for (const [memberIndex, exercise] of block.entries()) {
      const entries = day.entries.slice(stepCount, stepCount + exercise.length);
      const restSec = getLast(exercise).restAfterSec;
      const isDefaultRest = entries.every((entry) => entry.restSec === undefined);
      const nextTag =
        groupLetter && memberIndex < block.length - 1 ? `${groupLetter}${memberIndex + 2}` : null;
      rows.push({
        firstStepIndex: stepCount,
        exercise,
        groupTag: groupLetter && `${groupLetter}${memberIndex + 1}`,
        detail: joinDetails([
          groupLetter && formatGroupName(block),
          formatSetDetails(exercise),
          formatPreviewRest(restSec, isDefaultRest, nextTag),
        ]),
        warnings: [...new Set(entries.flatMap((entry) => entry.warnings.map(formatWarning)))],
        lineNumber: entries[0]?.lineNumber ?? 1,
      });
      stepCount += exercise.length;
    }
  }
  return rows;
}

function formatPreviewRest(restSec: number, isDefault: boolean, nextTag: string | null): string {
  if (restSec === 0 && nextTag !== null) return t('preview.straightInto', { tag: nextTag });
  return isDefault ? t('preview.defaultRest', { rest: formatRest(restSec) }) : formatRest(restSec);
}

export function formatWarning(warning: SetListWarning): string {
  switch (warning.code) {
    case 'textTooLong':
      return t(`preview.warning.textTooLong.${warning.field}`, { max: warning.max });
    case 'valueTooLarge': {
      const isDuration = warning.field === 'durationSec' || warning.field === 'restSec';
      const formatValue = isDuration ? formatDuration : String;
      return t(`preview.warning.valueTooLarge.${warning.field}`, {
        max: formatValue(warning.max),
        value: formatValue(warning.value),
      });
    }
    case 'setCountAssumed':
      return t('preview.warning.setCountAssumed', warning);
    case 'repsByLoadAssumed':
      return t('preview.warning.repsByLoadAssumed');
    case 'factorOrderAssumed':
      return t('preview.warning.factorOrderAssumed', warning);
    case 'rangeAssumed':
      return t('preview.warning.rangeAssumed', warning);
    case 'secondsAssumed':
      return t('preview.warning.secondsAssumed', warning);
    case 'unusedNumber':
      return t('preview.warning.unusedNumber', warning);
  }
}
