import {
  findPrimarySource,
  type ItemSourceIndex,
  listAreaLootZones,
} from '@/domain/farming/farmingIndex';
import type { MapSources } from '@/domain/farming/mapRanking';
import type { RaidOption } from '@/domain/farming/nextRaid';
import type { Locale } from '@/i18n/locale';
import type { Item } from '@/types/item';
import { joinDetails } from '@/utils/joinDetails';

/** Returns `undefined` when the data has no source of `item`. */
export function formatPrimarySource(
  item: Item,
  index: ItemSourceIndex,
  { t, localizeText, translateTerm }: Locale,
): string | undefined {
  const kind = findPrimarySource(item, index);
  if (kind === 'lootZone') {
    const lootZones = listAreaLootZones(item, index);
    return joinDetails(...lootZones.map((zone) => translateTerm('terms.lootZones', zone)));
  }
  if (kind === 'enemy') {
    const [firstDrop, ...otherDrops] = index.dropsByItemId.get(item.id) ?? [];
    return firstDrop && otherDrops.length === 0
      ? t('farming.sources.enemy', { name: localizeText(firstDrop.enemy.name) })
      : t('farming.sources.enemies', { count: otherDrops.length + 1 });
  }
  return kind && t(`farming.sources.${kind}`);
}

export function formatCondition(condition: string, { t, translateTerm }: Locale): string {
  return t('farming.reasons.condition', { condition: translateTerm('maps.conditions', condition) });
}

/** Returns why a map is ranked for an item, in the order in which the ranking weighs the reasons. */
export function formatMapReasons(
  { questId, itemPoints, areas, enemyPoints, condition }: MapSources,
  locale: Locale,
): string {
  const { t } = locale;
  return joinDetails(
    condition && formatCondition(condition, locale),
    questId && t('farming.reasons.quest'),
    itemPoints.length > 0 && t('farming.reasons.itemPoints', { count: itemPoints.length }),
    areas.length > 0 && t('farming.reasons.areas', { count: areas.length }),
    enemyPoints.length > 0 && t('farming.reasons.enemyPoints', { count: enemyPoints.length }),
  );
}

export function formatRaidReasons({ neededItems, quests }: RaidOption, { t }: Locale): string {
  return joinDetails(
    neededItems.length > 0 && t('farming.nextRaid.itemCount', { count: neededItems.length }),
    quests.length > 0 && t('maps.activeQuestCount', { count: quests.length }),
  );
}
