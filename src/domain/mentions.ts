import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import type { Enemy } from '@/types/enemy';
import type { Item } from '@/types/item';
import type { NamedRecord } from '@/types/record';

import type { ItemIndex } from './items/itemIndex';

const MAX_NAME_WORD_COUNT = 7;

/** A game record that a trial or an objective names. The source links none, so they are matched by English name. */
export type Mention = NamedRecord & { kind: 'item' | 'enemy' | 'map'; imageUrl?: string };

export type MentionIndex = { findMention(lowerCaseName: string): Mention | undefined };

/** Returns `lowerCaseName` in the singular and the regular plural, with and without an article. */
function listSpellings(lowerCaseName: string): string[] {
  const singular = lowerCaseName
    .replace(/^the /, '')
    .replace(/ies$/, 'y')
    .replace(/ches$/, 'ch')
    .replace(/s$/, '');
  const spellings = [singular, `${singular}s`];
  if (singular.endsWith('y')) spellings.push(`${singular.slice(0, -1)}ies`);
  if (singular.endsWith('ch')) spellings.push(`${singular}es`);
  return [...spellings, ...spellings.map((spelling) => `the ${spelling}`)];
}

function createItemMention({ id, name, iconUrl }: Item): Mention {
  return { kind: 'item', id, name, imageUrl: iconUrl };
}

/** The index returns the same `Mention` object for a record each time. */
export function buildMentionIndex(
  { itemsByLowerCaseName }: ItemIndex,
  enemies: readonly Enemy[],
  maps: readonly NamedRecord[],
): MentionIndex {
  const mentionsByName = new Map<string, Mention>();
  for (const { id, name, imageUrl } of enemies) {
    mentionsByName.set(name.en.toLowerCase(), { kind: 'enemy', id, name, imageUrl });
  }
  for (const { id, name } of maps) {
    mentionsByName.set(name.en.toLowerCase(), { kind: 'map', id, name });
  }
  const getItemMention = memoize(createItemMention);
  return {
    findMention(lowerCaseName) {
      const item = itemsByLowerCaseName.get(lowerCaseName);
      return mentionsByName.get(lowerCaseName) ?? (item && getItemMention(item));
    },
  };
}

/** Returns the longest name at the start of `words`, so `Fireball Burners` is not read as `Fireball`. */
function matchLeadingName(
  words: string[],
  index: MentionIndex,
): { mention: Mention; wordCount: number } | undefined {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const spellings = listSpellings(words.slice(0, wordCount).join(' '));
    const mention = spellings.map(index.findMention).find(Boolean);
    if (mention) return { mention, wordCount };
  }
  return undefined;
}

function listTextMentions(englishText: string, index: MentionIndex): Mention[] {
  const words = englishText.toLowerCase().split(/[\s,]+/);
  const mentions: Mention[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const match = matchLeadingName(words.slice(wordIndex, wordIndex + MAX_NAME_WORD_COUNT), index);
    if (match) mentions.push(match.mention);
    wordIndex += match?.wordCount ?? 1;
  }
  return mentions;
}

/** Returns the records named in `englishTexts`, in order. */
export function listMentions(englishTexts: readonly string[], index: MentionIndex): Mention[] {
  return uniq(englishTexts.flatMap((text) => listTextMentions(text, index)));
}
