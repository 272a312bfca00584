import times from 'lodash/times';

import mapAreas from '@/content/mapAreas.json';
import { MAP_FACTS, type MapFacts } from '@/content/mapFacts';
import type { GameMap, MapArea } from '@/types/map';

const AREAS_BY_MAP_ID: Record<string, MapArea[]> = mapAreas;
const MIN_HIGH_QUALITY_ZOOM = 2;
/** The estimated size of one character of the source's area labels, in map pixels. */
const LABEL_CHARACTER_SIZE = { width: 22, height: 60 };

function centerArea(area: MapArea): MapArea {
  return {
    ...area,
    x: area.x + (area.name.length * LABEL_CHARACTER_SIZE.width) / 2,
    y: area.y + LABEL_CHARACTER_SIZE.height / 2,
  };
}

function listTileUrlTemplates(template: string, maxZoom: number): string[] {
  return times(maxZoom + 1, (zoom) =>
    template
      .replace('{quality}', zoom < MIN_HIGH_QUALITY_ZOOM ? 'low' : 'high')
      .replace('{z}', String(zoom)),
  );
}

function createGameMap(facts: MapFacts): GameMap {
  const areas = AREAS_BY_MAP_ID[facts.id] ?? [];
  return {
    id: facts.id,
    name: facts.name,
    bounds: facts.bounds,
    areas: facts.hasTopLeftAreaPositions ? areas.map(centerArea) : areas,
    size: { width: facts.sizePx, height: facts.sizePx },
    tileSizePx: facts.tileSizePx,
    hasEmbeddedLabels: facts.hasEmbeddedLabels,
    floors: facts.floors.map(({ id, tileUrlTemplate }) => ({
      id,
      tileUrlTemplates: listTileUrlTemplates(tileUrlTemplate, facts.maxZoom),
    })),
    conditions: Object.keys(facts.conditionBits),
  };
}

export function getBundledMaps(): GameMap[] {
  return MAP_FACTS.map(createGameMap);
}
