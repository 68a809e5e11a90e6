import { stripMarkup } from '@/core/setList/text/stripMarkup';

it.each([
  ['### 🔥 **Legs**', { text: 'Legs', level: 3 }],
  ['  - [x] Dips 3x8[cite: 2]', { text: 'Dips 3x8', indent: 2, marker: 'bullet' }],
  ['**2. Row** 3*10', { text: 'Row 3×10', marker: 'number' }],
  ['-20kg x 8', { text: '-20kg x 8', marker: 'none' }],
  ['1.5 min plank', { text: '1.5 min plank' }],
  ['[14/03/2026, 18:02] Coach: Squat', { text: 'Squat' }],
  ['[Squat](https://example.com) #gym', { text: 'Squat' }],
  ['// belt on', { isComment: true }],
])('splits %j into text and layout', (line, expected) => {
  expect(stripMarkup(line)).toMatchObject(expected);
});
