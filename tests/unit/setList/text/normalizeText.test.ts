import { normalizeText } from '@/core/setList/text/normalizeText';

it.each([
  ['smart quotes', '1’30”', '1\'30"'],
  ['a non-breaking space', '60\u00A0kg', '60 kg'],
  ['a decomposed accent', 'Sa\u0308tze', 'Sätze'],
  ['a byte order mark', '\uFEFFSquat', 'Squat'],
])('normalizes %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
