import { convertDayToSteps, getDayName } from '@/core/setList/convertDayToSteps';
import { parseSetList } from '@/core/setList/parseSetList';
import { getWorkoutTotals } from '@/core/workout/totals';

function parseDay(text) {
  return parseSetList(text).days[0];
}

function listRests(text) {
  return convertDayToSteps(parseDay(text), 90).map((step) => [
    step.restAfterSec,
    step.restBeforeNextSec,
  ]);
}

describe('convertDayToSteps', () => {
  it('rests between exercises but not after the last set', () => {
    const day = parseDay(
      'Bench 4x8 rest 120s\nRow 4x10 rest 90s\nOHP 3x10 rest 90s\nCurl 3x12 rest 60s\nPlank 3x45s rest 30s',
    );

    const totals = getWorkoutTotals(convertDayToSteps(day, 90));

    expect(totals).toMatchObject({ totalSec: 24 * 60 + 45, setCount: 17 });
  });

  it('applies the default rest only where the text names none', () => {
    expect(listRests('Squat 3x5\nDips 3x8, no rest')).toEqual([
      [90, 90],
      [0, 0],
    ]);
  });

  it('applies the default rest after a round but not between its members', () => {
    expect(listRests('A1 Curl 3x10\nA2 Dips 12/10')).toEqual([
      [0, 0],
      [90, 90],
      [90, 90],
    ]);
  });

  it('keeps the rest between exercises out of a pyramid', () => {
    expect(listRests('Squat 12/10\nRest 60s between sets, 2 min between exercises')).toEqual([
      [60, 60],
      [60, 120],
    ]);
  });

  it('cuts values to their limits', () => {
    const day = parseDay(`${'a'.repeat(50)} squat 120 sets of 5, rest 15 min`);

    expect(convertDayToSteps(day, 90)).toMatchObject([
      { label: 'a'.repeat(40), repeat: 99, restAfterSec: 600 },
    ]);
  });
});

describe('getDayName', () => {
  it('returns the title', () => {
    expect(getDayName(parseDay('Leg day\nSquat 3x5'))).toBe('Leg day');
  });

  it('lists the first exercises of a day without a title', () => {
    expect(getDayName(parseDay('Squat 5/3/1\nBench 3x5\nRow 3x8\nCurl 3x12'))).toBe(
      'Squat, Bench, Row +1',
    );
  });

  it('lists fewer exercises when their names are long', () => {
    const label = 'Single-arm chest-supported cable row';

    expect(getDayName(parseDay(`${label} 3x8\n${label}s 3x8`))).toBe(`${label} +1`);
  });
});
