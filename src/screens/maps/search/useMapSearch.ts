import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { useMemo } from 'react';

import { getSubjectKey, groupPoints, type SimilarPoints } from '@/domain/maps/pointGroups';
import { normalizeText } from '@/domain/search/normalizeText';
import { hasProperName, type MapPointText, useMapPointText } from '@/hooks/useMapPointText';
import { useSearch } from '@/hooks/useSearch';
import type { GameMap, MapArea, MapFocus, MapPoint } from '@/types/map';

export type SearchEntry = {
  key: string;
  title: string;
  searchNames: string[];
  /** Empty for an area. */
  points: readonly MapPoint[];
  focus: MapFocus;
  /** True for a contributor's free text, which ranks below proper names. */
  isFreeText?: boolean;
};

function createAreaEntry(area: MapArea, index: number): SearchEntry {
  const focus: MapFocus = { selection: { kind: 'area', area } };
  return { key: `area/${index}`, title: area.name, searchNames: [area.name], points: [], focus };
}

function createPointEntry(
  { key, firstPoint, points }: SimilarPoints,
  title: string,
  englishTitle = title,
): SearchEntry {
  const focus: MapFocus =
    points.length === 1
      ? { selection: { kind: 'point', point: firstPoint } }
      : { group: { title, points, subject: firstPoint } };
  return {
    key: `${firstPoint.id}/${key}`,
    title,
    searchNames: [title, englishTitle],
    points,
    focus,
  };
}

/** Returns one entry for all points of a kind or quest, and one for each label among them. */
function listSubjectEntries(subject: SimilarPoints, text: MapPointText): SearchEntry[] {
  const { firstPoint, points } = subject;
  const { quest, enemy, item } = text.getLinkedRecords(firstPoint);
  const title = quest ? text.getPointTitle(firstPoint) : text.getKindName(firstPoint);
  const englishTitle = (quest ?? enemy ?? item)?.name.en ?? firstPoint.kind;
  const subjectNames = [title, englishTitle].map(normalizeText);
  const labelEntries = groupPoints(points, ({ label }) => label && normalizeText(label))
    .filter(({ key }) => !subjectNames.includes(key))
    .map((labelled) => ({
      ...createPointEntry(labelled, upperFirst(labelled.firstPoint.label)),
      isFreeText: !hasProperName(firstPoint),
    }));
  return [createPointEntry(subject, title, englishTitle), ...labelEntries];
}

function getSearchNames({ searchNames }: SearchEntry): string[] {
  return searchNames;
}

/** Returns the areas and points that match `query`, or `undefined` when it is blank. */
export function useMapSearch(
  map: GameMap,
  points: readonly MapPoint[],
  query: string,
): readonly SearchEntry[] | undefined {
  const text = useMapPointText();
  const isSearching = query.trim() !== '';
  const entries = useMemo(() => {
    if (!isSearching) return [];
    const subjects = groupPoints(points, getSubjectKey);
    return [
      ...map.areas.map(createAreaEntry),
      ...subjects.flatMap((subject) => listSubjectEntries(subject, text)),
    ];
  }, [isSearching, map, points, text]);
  const results = useSearch(entries, query, getSearchNames);
  return isSearching ? sortBy(results, ({ isFreeText = false }) => isFreeText) : undefined;
}
