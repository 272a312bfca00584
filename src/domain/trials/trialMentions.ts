import uniq from 'lodash/uniq';

import type { Enemy } from '@/types/enemy';
import type { Item } from '@/types/item';
import type { NamedRecord } from '@/types/record';
import type { Trial } from '@/types/trial';

const MAX_NAME_WORD_COUNT = 4;

/** A game record that a trial names. The source links none, so they are matched by English name. */
export type TrialMention = NamedRecord & { kind: 'item' | 'enemy' | 'map'; imageUrl?: string };

type MentionIndex = ReadonlyMap<string, TrialMention>;

/** Lower-cases `name`, and drops a leading article and a regular plural ending. */
function getNameKey(name: string): string {
  return name.toLowerCase().replace(/^the /, '').replace(/ies$/, 'y').replace(/s$/, '');
}

export function buildMentionIndex(
  items: readonly Item[],
  enemies: readonly Enemy[],
  maps: readonly NamedRecord[],
): MentionIndex {
  const mentions = [
    ...items.map(({ id, name, iconUrl }): TrialMention => ({
      kind: 'item',
      id,
      name,
      imageUrl: iconUrl,
    })),
    ...enemies.map(({ id, name, imageUrl }): TrialMention => ({
      kind: 'enemy',
      id,
      name,
      imageUrl,
    })),
    ...maps.map(({ id, name }): TrialMention => ({ kind: 'map', id, name })),
  ];
  return new Map(mentions.map((mention) => [getNameKey(mention.name.en), mention]));
}

/** Returns the longest name at the start of `words`, so `Fireball Burners` is not read as `Fireball`. */
function matchLeadingName(
  words: string[],
  index: MentionIndex,
): { mention: TrialMention; wordCount: number } | undefined {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const mention = index.get(getNameKey(words.slice(0, wordCount).join(' ')));
    if (mention) return { mention, wordCount };
  }
  return undefined;
}

/** Returns the records named in the text of `trial`, in order, and then its maps. */
export function listTrialMentions({ text, mapNames }: Trial, index: MentionIndex): TrialMention[] {
  const words = text.en.split(/[\s,]+/);
  const mentions: TrialMention[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const match = matchLeadingName(words.slice(wordIndex, wordIndex + MAX_NAME_WORD_COUNT), index);
    if (match) mentions.push(match.mention);
    wordIndex += match?.wordCount ?? 1;
  }
  const mapMentions = mapNames.flatMap((mapName) => index.get(getNameKey(mapName)) ?? []);
  return uniq([...mentions, ...mapMentions]);
}
