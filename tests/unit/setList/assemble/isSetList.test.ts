import { parseOutline, parseRows } from '../outline';

it.each([
  'Bench 3x8',
  'Zottmans 3 sets of 10',
  'Zottmans 3x10 rest 60s',
  'Arms\nZottmans 3x10',
  'Squats\nLunges',
  'Rows 3x50',
  'Bench 3 sets\nRows 3 sets',
  'Zottmans 3 sets of 10, keep it slow',
  'Zottmans\nSets: 3\nReps: 10',
  '50 rows\n50 presses',
  'Leg press 200x40',
  'Panca 4x8',
  'Butterfly 3x12',
  '10x push-ups\n20x squats',
  'Squat 200 kg x 1',
  '5 rounds\n1 clean\n2 front squats',
  'Sumo 180x3\nIncline 80x5\nSquat 3x5',
])('accepts %j', (text) => {
  expect(parseOutline(text)).not.toEqual([]);
});

it.each([
  'Zottmans 3x10',
  'Joists 2x8\nPlywood 4x8\nPosts 4x4\nHinges, 2 sets',
  'Tengo 3 series a medias: la de médicos por el 2x08, la policiaca por el 4x10',
  '8x50 kick\n4x100 free\n4x25 fly',
  'Squat rack £450 x 1\nLeg press £900 x 2',
  'Bench 120x40\nTable 180x90',
  '2x squat rack',
  '6x squat rack\n12x barbell 20kg',
  '1x leg press\n2x flat bench',
  '1 lat pulldown\n2 leg curls\n1 hack squat',
  '1x Beinpresse\n2x Latzug',
  '2 dips\n1 bag of crisps',
  'Series pendientes\nDark 2x06\nLost 3x14',
  'Chest 102\nArms 38',
  'Intro 10 min\nSlides 3x15 min',
  'multiply 3x3\ninvert 4x4\nThis set is the slowest',
  'Press 1 for sales\nPress 2 for support',
  'Jeep 4x4 for sale, 2 sets of tires',
  'Clean the bathroom\nBuy milk',
  '20 minute HIIT with squats and push-ups',
  '10 rounds of 40 seconds burpees and 20 seconds rest',
  'AMRAP 20 min: 5 pull-ups, 10 push-ups',
  'Tennis\nSet 1: 6-4\nSet 2: 7-5',
  'Getting started\nSet the path first.\nThen run the installer.\nViewport: 1280x80\nThat is all.',
])('rejects %j', (text) => {
  expect(parseOutline(text)).toEqual([]);
});

it.each([
  ['4 chin-ups', ['chin-ups | 1x4']],
  ['3x pull-ups\n4x dips', ['pull-ups | 1x3', 'dips | 1x4']],
  ['4 Klimmzüge', ['Klimmzüge | 1x4']],
])('reads the small counts in %j as reps', (text, expectedRows) => {
  expect(parseRows(text)).toEqual(expectedRows);
});
