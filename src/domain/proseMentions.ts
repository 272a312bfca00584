import uniqBy from 'lodash/uniqBy';

import type { NamedRecord } from '@/types/record';
import type { TraderIdentity } from '@/types/trader';

import { listMentions, type Mention, type MentionIndex } from './mentions';

/** `Pop` in `Pop the hatch`, which is capitalized only because it starts the text. */
const LEADING_VERB = /^\w+(?= (?:the|an?) )/;
/** Consecutive capitalized words, without a leading article. */
const PROPER_NOUN = /\b(?!(?:The|An?) )[A-Z][\w-]*(?: '?[A-Z][\w-]*)*/g;

export type ProseMention = Mention | (NamedRecord & { kind: 'trader' });

function isSingleWord(text: string): boolean {
  return !text.includes(' ');
}

/** A one-word item name must be all of `properNoun`: `Olive Grove` is not the item `Olives`. */
function matchFullNames(properNoun: string, index: MentionIndex): Mention[] {
  return listMentions([properNoun], index).filter(
    ({ kind, name }) => kind !== 'item' || !isSingleWord(name.en) || isSingleWord(properNoun),
  );
}

/** Game text writes `Ferro` for the item `Ferro I`, and `Surveyor` for the enemy `ARC Surveyor`. */
function matchShortName(properNoun: string, index: MentionIndex): Mention[] {
  const firstTierName = `${properNoun.replace(/s$/, '')} I`;
  const enemyNames = isSingleWord(properNoun) ? [`ARC ${properNoun}`] : [];
  return [firstTierName, ...enemyNames].flatMap((name) => matchFullNames(name, index));
}

function matchTraders(properNoun: string, traders: readonly TraderIdentity[]): ProseMention[] {
  return traders
    .filter(({ name }) => ` ${properNoun} `.includes(` ${name} `))
    .map(({ id, name }) => ({ kind: 'trader', id, name: { en: name } }));
}

/**
 * Returns the records that the sentences in `englishTexts` name, each once. Only capitalized words
 * count, so `the leaking oil pipe` does not name the item `Oil`.
 */
export function listProseMentions(
  englishTexts: readonly string[],
  index: MentionIndex,
  traders: readonly TraderIdentity[],
): ProseMention[] {
  const mentions = englishTexts
    .flatMap((text) => text.replace(LEADING_VERB, '').match(PROPER_NOUN) ?? [])
    .flatMap((properNoun) => {
      const matches = [...matchFullNames(properNoun, index), ...matchTraders(properNoun, traders)];
      return matches.length > 0 ? matches : matchShortName(properNoun, index);
    });
  return uniqBy(mentions, ({ kind, id }) => `${kind}/${id}`);
}
