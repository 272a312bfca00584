import memoize from 'lodash/memoize';
import snakeCase from 'lodash/snakeCase';
import * as z from 'zod';

import { MAP_FACTS, type MapFacts } from '@/content/mapFacts';
import { getDistance } from '@/domain/maps/geometry';
import type { MapPoint } from '@/types/map';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseEnvelope, parseRecords, recordIdSchema } from '../parseRecords';
import { SourceError } from '../sourceError';
import { classifyMarker } from './markerClassification';

const MAP_DATA_URL = 'https://metaforge.app/api/game-map-data?tableID=arc_map_data';
/** The last 36 bits of a UUID distinguish the points of one map, at a quarter of its length. */
const POINT_ID_LENGTH = 9;
/** The two markers of one metro extract are up to 130 map pixels apart. */
const MAX_DUPLICATE_DISTANCE_PX = 200;

const envelopeSchema = z.object({ allData: z.array(z.unknown()) });

const wireMarkerSchema = z.object({
  id: recordIdSchema,
  lng: z.number(),
  lat: z.number(),
  category: z.string(),
  subcategory: z.string().trim().min(1),
  instanceName: z.string().trim().nullish(),
  zlayers: z.number().nullish(),
  behindLockedDoor: z.boolean().nullish(),
  eventConditionMask: z.number().nullish(),
});

/** Thousands of markers share each frequent label. */
const getKindForLabel = memoize(snakeCase);

function shortenId(uuid: string): string {
  return uuid.slice(-POINT_ID_LENGTH);
}

/** Returns the conditions in `mask`, or `undefined` when it is empty or has the ordinary raid's bit 0. */
function listConditions(mask: number, { conditionBits }: MapFacts): string[] | undefined {
  if (mask === 0 || mask & 1) return undefined;
  return Object.entries(conditionBits)
    .filter(([, bitIndex]) => mask & (1 << bitIndex))
    .map(([condition]) => condition);
}

function mapMarker(marker: z.infer<typeof wireMarkerSchema>, facts: MapFacts): MapPoint {
  const { a, b, c, d, e, f } = facts.affine;
  const { lng, lat, instanceName } = marker;
  const zlayers = marker.zlayers ?? 0;
  const markerClass = classifyMarker(marker.category, marker.subcategory);
  // Some hatches have wrong masks, so extracts ignore theirs.
  const conditionMask = markerClass.type === 'extract' ? 0 : (marker.eventConditionMask ?? 0);
  return {
    id: shortenId(marker.id),
    x: Math.round(a * lng + b * lat + c),
    y: Math.round(d * lng + e * lat + f),
    ...markerClass,
    label:
      instanceName && getKindForLabel(instanceName) !== markerClass.kind ? instanceName : undefined,
    floorId: facts.floors.find(({ zlayersMask }) => zlayersMask === zlayers)?.id,
    isUnderground: zlayers === facts.undergroundZlayersMask || undefined,
    isBehindLockedDoor: marker.behindLockedDoor || undefined,
    conditions: listConditions(conditionMask, facts),
  };
}

/** MetaForge lists a metro extract twice: as an `extraction` and as a `metro_station`. */
function removeDuplicateExtracts(points: MapPoint[]): MapPoint[] {
  const extractions = points.filter(({ kind }) => kind === 'extraction');
  return points.filter(
    (point) =>
      point.kind !== 'metro_station' ||
      extractions.every((other) => getDistance(point, other) > MAX_DUPLICATE_DISTANCE_PX),
  );
}

export async function fetchMapPoints(
  client: JsonClient,
  mapId: string,
): Promise<FetchedDataset<MapPoint>> {
  const facts = MAP_FACTS.find(({ id }) => id === mapId);
  if (!facts) throw new SourceError('refused', `Map "${mapId}" has no MetaForge id`);

  const datasetName = `mapPoints/${mapId}`;
  const body = await client.getJson(`${MAP_DATA_URL}&mapID=${facts.metaforgeMapId}`);
  const { allData } = parseEnvelope(datasetName, body, envelopeSchema);
  const { records, invalidRecordIds = [] } = parseRecords(
    datasetName,
    allData,
    z.compile(wireMarkerSchema),
    (marker) => mapMarker(marker, facts),
  );
  return {
    records: removeDuplicateExtracts(records),
    // A `null` entry would retain every cached point, so deleted markers would accumulate.
    invalidRecordIds: invalidRecordIds.filter((id) => id !== null).map(shortenId),
  };
}
