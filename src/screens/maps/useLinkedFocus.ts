import { useMemo } from 'react';

import { resolveRouteStops } from '@/domain/maps/pointGroups';
import { useCatalog } from '@/hooks/useCatalog';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/i18n/locale';
import { DATASETS } from '@/services/sync/datasets';
import type { Enemy } from '@/types/enemy';
import type { Item } from '@/types/item';
import type { GameMap, MapFocus, MapPoint, PointGroup, PointSubject } from '@/types/map';
import type { RootStackParams } from '@/types/navigation';
import type { Quest } from '@/types/quest';

type MapViewParams = RootStackParams['MapView'];

type LinkTargets = {
  map: GameMap;
  points: readonly MapPoint[] | undefined;
  quest: Quest | undefined;
  item: Item | undefined;
  enemy: Enemy | undefined;
};

/** Returns the group of the `points` whose `field` is `value`. */
function createGroup(
  title: string,
  points: readonly MapPoint[],
  field: keyof PointSubject,
  value: string | undefined,
): PointGroup {
  return {
    title,
    points: value ? points.filter((point) => point[field] === value) : [],
    subject: { [field]: value },
  };
}

function resolveFocus(
  { areaName, pointId, routePointIds, questId, itemId, enemyId }: MapViewParams,
  { map, points, quest, item, enemy }: LinkTargets,
  { t, localizeText }: Locale,
): MapFocus {
  const area = map.areas.find(({ name }) => name === areaName);
  if (area) return { selection: { kind: 'area', area } };
  if (!points) return {};

  const point = points.find(({ id }) => id === pointId);
  const selection = point && ({ kind: 'point', point } as const);
  const stops = routePointIds ? resolveRouteStops(points, routePointIds) : [];
  if (stops.length > 0) {
    return { selection, group: { title: t('maps.focus.route'), points: stops, isRoute: true } };
  }
  if (quest) {
    const group = createGroup(localizeText(quest.name), points, 'questSlug', quest.slug);
    return { selection, group };
  }
  if (item) {
    const group = createGroup(localizeText(item.name), points, 'itemId', item.id);
    return { selection, group };
  }
  if (enemy) {
    const group = createGroup(localizeText(enemy.name), points, 'enemyId', enemy.id);
    return { selection, group };
  }
  const isTargetMissing =
    !point && Boolean(areaName ?? pointId ?? questId ?? itemId ?? enemyId ?? routePointIds);
  return isTargetMissing
    ? { group: { title: t('common.notFound.title'), points: [] } }
    : { selection };
}

/** Returns what the route parameters ask to show. A focus on points is empty until they load. */
export function useLinkedFocus(
  map: GameMap,
  points: readonly MapPoint[] | undefined,
  params: MapViewParams,
): MapFocus {
  const locale = useLocale();
  const quest = useDataset(DATASETS.quests).find(({ id }) => id === params.questId);
  const item = useCatalog().itemsById.get(params.itemId ?? '');
  const enemy = useDataset(DATASETS.enemies).find(({ id }) => id === params.enemyId);
  return useMemo(
    () => resolveFocus(params, { map, points, quest, item, enemy }, locale),
    [params, map, points, quest, item, enemy, locale],
  );
}
