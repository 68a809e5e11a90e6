import { parseSetList } from '@/core/setList/parseSetList';

it('lists every non-empty line that is neither used nor flagged as ignored', () => {
  const setList = parseSetList('hey, here it is\n\nPush\nDips 3x8\nRest 60s\nFace pulls\n#gym');

  expect(setList).toMatchObject({ unparsedLineNumbers: [6], ignoredLineNumbers: [1, 7] });
});

it('lists sets without an exercise as ignored', () => {
  expect(parseSetList('Squat 3x5\nDay 2\n3x10').ignoredLineNumbers).toEqual([2, 3]);
});

it('ignores every line of a text that is no list', () => {
  expect(parseSetList('2x milk\n3 eggs').ignoredLineNumbers).toEqual([1, 2]);
});

it('does not flag the activities of a rest day', () => {
  expect(parseSetList('Monday\n- Squat 3x5\nSunday\n- Light walking').unparsedLineNumbers).toEqual(
    [],
  );
});
