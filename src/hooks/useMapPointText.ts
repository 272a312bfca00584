import memoize from 'lodash/memoize';
import startCase from 'lodash/startCase';
import { useMemo } from 'react';

import { DATASETS } from '@/services/sync/datasets';
import type { Enemy } from '@/types/enemy';
import type { Item } from '@/types/item';
import type { MapPoint, PointSubject } from '@/types/map';
import type { Quest } from '@/types/quest';
import { indexById } from '@/utils/collections';

import { useCatalog } from './useCatalog';
import { useDataset } from './useDataset';
import { useLocale } from './useLocale';

export type MapPointText = {
  /** Returns the loaded game records that `subject` refers to. */
  getLinkedRecords(subject: PointSubject): { enemy?: Enemy; quest?: Quest; item?: Item };
  /** Returns the name of the enemy or item of `point`, or else of its kind. */
  getKindName(point: MapPoint): string;
  getPointTitle(point: MapPoint): string;
};

/** Other labels are contributors' remarks, such as `Inside apartment`, which make poor titles. */
export function hasProperName({ type, kind }: MapPoint): boolean {
  return type === 'extract' || kind === 'locked_room';
}

/** Returns functions that name map points in the current language. */
export function useMapPointText(): MapPointText {
  const { localizeText, translateTerm } = useLocale();
  const { itemsById, quests } = useCatalog();
  const enemies = useDataset(DATASETS.enemies);

  return useMemo(() => {
    const enemiesById = indexById(enemies);
    const questsBySlug = new Map(quests.map((quest) => [quest.slug, quest]));
    const translateKind = memoize((kind: string) => translateTerm('maps.kinds', startCase(kind)));

    const getLinkedRecords: MapPointText['getLinkedRecords'] = ({
      enemyId,
      questSlug,
      itemId,
    }) => ({
      enemy: enemyId ? enemiesById.get(enemyId) : undefined,
      quest: questSlug ? questsBySlug.get(questSlug) : undefined,
      item: itemId ? itemsById.get(itemId) : undefined,
    });

    function getKindName(point: MapPoint): string {
      const { enemy, item } = getLinkedRecords(point);
      const record = enemy ?? item;
      return record ? localizeText(record.name) : translateKind(point.kind);
    }

    function getPointTitle(point: MapPoint): string {
      const { quest } = getLinkedRecords(point);
      if (quest) return localizeText(quest.name);
      return point.label && hasProperName(point) ? point.label : getKindName(point);
    }

    return { getLinkedRecords, getKindName, getPointTitle };
  }, [enemies, quests, itemsById, localizeText, translateTerm]);
}
