import { buildMentionIndex, listTrialMentions } from './trialMentions';
import { createItem } from '../../../tests/support/builders';
import { createTrial } from '../../../tests/support/trialBuilders';

const INDEX = buildMentionIndex(
  [createItem('burner', { name: { en: 'Fireball Burner' } })],
  ['Fireball', 'Firefly', 'Colossus'].map((name) => ({
    id: name.toLowerCase(),
    name: { en: name },
  })),
  [{ id: 'spaceport', name: { en: 'The Spaceport' } }],
);

it.each([
  ['Destroy Fireballs, Fireflies or a Colossus', [], ['fireball', 'firefly', 'colossus']],
  ['Throw Fireball Burners', [], ['burner']],
  ['Open crates', ['Spaceport', 'Unknown Map'], ['spaceport']],
  ['Open crates in the Spaceport', ['Spaceport'], ['spaceport']],
  ['Light fireworks', [], []],
])('resolves "%s" on the maps %j to %j', (text, mapNames, expectedIds) => {
  const trial = createTrial('trial', { text: { en: text }, mapNames });

  expect(listTrialMentions(trial, INDEX).map(({ id }) => id)).toEqual(expectedIds);
});
