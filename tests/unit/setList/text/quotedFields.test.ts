import { extractQuotedFields, quoteValue } from '@/core/setList/text/quotedFields';

it.each(['3x10 **slow** 💪', 'say "brace"', 'two\nlines', ''])(
  'returns the quoted value %j unchanged',
  (note) => {
    expect(extractQuotedFields(`Squat 3x5, note ${quoteValue(note)}`).fields).toEqual({ note });
  },
);

it('leaves a value with an invalid escape in the text', () => {
  const line = 'note "left\\ right"';

  expect(extractQuotedFields(line)).toEqual({ fields: {}, remainder: line });
});
