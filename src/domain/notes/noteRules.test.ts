import { noteDraftSchema, noteSchema, validateTitle } from './noteRules';
import { createNote } from '../../../tests/support/playerRecords';

it.each([
  ['no characters', '', 'empty'],
  ['only white space', ' \u3000', 'empty'],
  ['80 characters', 'x'.repeat(80), undefined],
  ['80 surrogate pairs', '🎒'.repeat(80), undefined],
  ['81 characters', 'x'.repeat(81), 'tooLong'],
])('validates a title of %s', (_, title, expected) => {
  expect(validateTitle(title)).toBe(expected);
});

it.each([
  [10_000, true],
  [10_001, false],
])('validates a stored body of %d characters as %s', (length, expected) => {
  expect(noteSchema.safeParse(createNote({ body: 'x'.repeat(length) })).success).toBe(expected);
});

it.each([
  [50_000, true],
  [50_001, false],
])('validates an untitled draft of %d characters as %s', (length, expected) => {
  const draft = createNote({ title: '', body: 'x'.repeat(length) });

  expect(noteDraftSchema.safeParse(draft).success).toBe(expected);
});
