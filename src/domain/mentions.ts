import uniq from 'lodash/uniq';

import type { Enemy } from '@/types/enemy';
import type { Item } from '@/types/item';
import type { NamedRecord } from '@/types/record';

const MAX_NAME_WORD_COUNT = 4;

/** A game record that a trial or an objective names. The source links none, so they are matched by English name. */
export type Mention = NamedRecord & { kind: 'item' | 'enemy' | 'map'; imageUrl?: string };

export type MentionIndex = ReadonlyMap<string, Mention>;

/** Lower-cases `name`, and drops a leading article and a regular plural ending. */
function getNameKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/^the /, '')
    .replace(/ies$/, 'y')
    .replace(/ches$/, 'ch')
    .replace(/s$/, '');
}

export function buildMentionIndex(
  items: readonly Item[],
  enemies: readonly Enemy[],
  maps: readonly NamedRecord[],
): MentionIndex {
  const mentions = [
    ...items.map(({ id, name, iconUrl }): Mention => ({
      kind: 'item',
      id,
      name,
      imageUrl: iconUrl,
    })),
    ...enemies.map(({ id, name, imageUrl }): Mention => ({
      kind: 'enemy',
      id,
      name,
      imageUrl,
    })),
    ...maps.map(({ id, name }): Mention => ({ kind: 'map', id, name })),
  ];
  return new Map(mentions.map((mention) => [getNameKey(mention.name.en), mention]));
}

/** Returns the longest name at the start of `words`, so `Fireball Burners` is not read as `Fireball`. */
function matchLeadingName(
  words: string[],
  index: MentionIndex,
): { mention: Mention; wordCount: number } | undefined {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const mention = index.get(getNameKey(words.slice(0, wordCount).join(' ')));
    if (mention) return { mention, wordCount };
  }
  return undefined;
}

/** Returns the records named in `englishTexts`, in order. */
export function listMentions(englishTexts: readonly string[], index: MentionIndex): Mention[] {
  // The separator is a word of its own, so that no name spans two texts.
  const words = englishTexts.join(' | ').split(/[\s,]+/);
  const mentions: Mention[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const match = matchLeadingName(words.slice(wordIndex, wordIndex + MAX_NAME_WORD_COUNT), index);
    if (match) mentions.push(match.mention);
    wordIndex += match?.wordCount ?? 1;
  }
  return uniq(mentions);
}
