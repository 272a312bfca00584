import * as z from 'zod';

import { LANGUAGES } from '@/types/language';

import maps from './maps.json';

const mapFactsSchema = z.object({
  id: z.string(),
  name: z.object({ en: z.string() }).and(z.partialRecord(z.enum(LANGUAGES), z.string())),
  metaforgeMapId: z.string(),
  /** Converts MetaForge coordinates to map pixels: x = a·lng + b·lat + c, y = d·lng + e·lat + f. */
  affine: z.record(z.enum(['a', 'b', 'c', 'd', 'e', 'f']), z.number()),
  /** A marker with a known pixel position, against which the tests check `affine`. */
  testVector: z.object({
    name: z.string(),
    lng: z.number(),
    lat: z.number(),
    expectedPx: z.tuple([z.number(), z.number()]),
  }),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  sizePx: z.int(),
  tileSizePx: z.int(),
  maxZoom: z.int(),
  floors: z.array(
    z.object({ id: z.string(), tileUrlTemplate: z.string(), zlayersMask: z.int().optional() }),
  ),
  undergroundZlayersMask: z.int().optional(),
  /** True when `mapAreas.json` gives the top-left corner of each label instead of its centre. */
  hasTopLeftAreaPositions: z.boolean().optional(),
  hasEmbeddedLabels: z.boolean().optional(),
  /** The bit index in MetaForge's `eventConditionMask`, by English condition name. */
  conditionBits: z.record(z.string(), z.int()),
});

export type MapFacts = z.infer<typeof mapFactsSchema>;

export const MAP_FACTS: MapFacts[] = mapFactsSchema.array().parse(maps);
