import { wrapLabel } from './nodeLabel';

const MAX_WIDTH = 67;

it.each([
  ['keeps a short name on one line', 'Metal Parts', 11, ['Metal Parts']],
  ['breaks at a space', 'Advanced ARC Powercell', 11, ['Advanced', 'ARC', 'Powercell']],
  ['breaks after a hyphen', 'ARC-Legierung', 11, ['ARC-', 'Legierung']],
  ['shrinks the font before it hyphenates', 'Fahrradpumpe', 9, ['Fahrradpumpe']],
  ['shrinks the font to keep a tier on its line', 'Journeyman II', 9, ['Journeyman II']],
  ['hyphenates a word that fits at no size', 'Aufschlaggranate', 10, ['Aufschlag-', 'granate']],
  [
    'adds lines instead of truncating',
    'Charged Burst + Increased Burst + Incendiary Rounds',
    9,
    ['Charged Burst', '+ Increased', 'Burst +', 'Incendiary', 'Rounds'],
  ],
])('%s', (_title, text, fontSize, lines) => {
  expect(wrapLabel(text, MAX_WIDTH)).toMatchObject({ fontSize, lines });
});
