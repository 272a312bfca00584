import * as z from 'zod';

import { type Item, RARITIES, type Recipe, type Research } from '@/types/item';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseRecords, recordIdSchema } from '../parseRecords';
import { mapIngredients, quantityMapSchema } from './ingredients';
import { mapOptionalText, mapText, wireNameSchema, wireTextSchema } from './localizedText';
import { findLatestVersion } from './patchVersion';
import { fetchWireItems } from './wireItems';

/** Appears in `craftBench` beside station ids. */
const IN_RAID_BENCH = 'in_raid';

const RARITIES_BY_NAME = new Map(RARITIES.map((rarity) => [String(rarity), rarity]));

const wireItemSchema = z.object({
  id: recordIdSchema,
  name: wireNameSchema,
  description: wireTextSchema.nullish(),
  type: z.string(),
  rarity: z.string().nullish(),
  value: z.number().nonnegative().nullish(),
  weightKg: z.number().nonnegative().nullish(),
  stackSize: z.number().nullish(),
  imageFilename: z.string().nullish(),
  addedIn: z.string().nullish(),
  effects: z
    .record(z.string(), z.object({ value: z.union([z.string(), z.number()]).nullish() }).nullable())
    .nullish(),
  recipe: quantityMapSchema.nullish(),
  craftQuantity: z.int().positive().nullish(),
  craftBench: z.union([z.string(), z.array(z.string())]).nullish(),
  stationLevelRequired: z.number().nullish(),
  blueprintLocked: z.boolean().nullish(),
  upgrades: z.array(z.object({ to: z.string(), cost: quantityMapSchema })).nullish(),
  research: z
    .array(
      z.object({
        station: z.string(),
        level: z.number(),
        points: z.number(),
        cost: quantityMapSchema,
      }),
    )
    .nullish(),
  researchPoints: z.array(z.object({ points: z.number() })).nullish(),
  recyclesInto: quantityMapSchema.nullish(),
  salvagesInto: quantityMapSchema.nullish(),
  repairCost: quantityMapSchema.nullish(),
  foundIn: z.string().nullish(),
  questItem: z.boolean().nullish(),
  mechanics: z
    .object({ classification: z.object({ theme: z.array(z.string()).nullish() }).nullish() })
    .nullish(),
});

type WireItem = z.infer<typeof wireItemSchema>;

function mapStats({ effects }: WireItem): Item['stats'] {
  const stats: Item['stats'] = {};
  if (!effects) return stats;
  for (const [label, effect] of Object.entries(effects)) stats[label] = effect?.value ?? '';
  return stats;
}

function mapRecipe(wireItem: WireItem): Recipe | undefined {
  const ingredients = mapIngredients(wireItem.recipe);
  if (ingredients.length === 0) return undefined;
  const benches = [wireItem.craftBench ?? []].flat();
  return {
    ingredients,
    batchSize: wireItem.craftQuantity ?? 1,
    stationIds: benches.filter((bench) => bench !== IN_RAID_BENCH),
    stationLevel: wireItem.stationLevelRequired ?? undefined,
    isCraftableInRaid: benches.includes(IN_RAID_BENCH),
    requiresBlueprint: wireItem.blueprintLocked ?? undefined,
  };
}

function mapResearch(wireItem: WireItem): Research | undefined {
  const research = wireItem.research?.[0];
  return (
    research && {
      stationId: research.station,
      stationLevel: research.level,
      points: research.points,
      cost: mapIngredients(research.cost),
    }
  );
}

/** Merges `foundIn` (`Old World, Medical`) with the classification themes (`OldWorld`). */
function mapLootZones({ foundIn, mechanics }: WireItem): string[] {
  const themes = mechanics?.classification?.theme;
  if (!foundIn && !themes) return [];
  const zones = [...(foundIn ? foundIn.split(',') : []), ...(themes ?? [])];
  return [...new Set(zones.map((zone) => zone.trim().replace(/([a-z])([A-Z])/g, '$1 $2')))];
}

function mapItem(wireItem: WireItem): Item {
  return {
    id: wireItem.id,
    name: mapText(wireItem.name),
    description: mapOptionalText(wireItem.description),
    category: wireItem.type,
    rarity: RARITIES_BY_NAME.get(wireItem.rarity?.toLowerCase() ?? ''),
    stats: mapStats(wireItem),
    sellValue: wireItem.value ?? undefined,
    stackSize: wireItem.stackSize ?? undefined,
    weightKg: wireItem.weightKg ?? undefined,
    iconUrl: wireItem.imageFilename || undefined,
    recipe: mapRecipe(wireItem),
    upgrades:
      wireItem.upgrades?.map(({ to, cost }) => ({ toItemId: to, cost: mapIngredients(cost) })) ??
      [],
    research: mapResearch(wireItem),
    recycle: mapIngredients(wireItem.recyclesInto),
    salvage: mapIngredients(wireItem.salvagesInto),
    repair: mapIngredients(wireItem.repairCost),
    lootZones: mapLootZones(wireItem),
    researchPoints: wireItem.researchPoints?.[0]?.points,
    isQuestItem: wireItem.questItem ?? undefined,
  };
}

export async function fetchItems(client: JsonClient): Promise<FetchedDataset<Item>> {
  // The response names no patch; the newest `addedIn` is a lower bound for it.
  const versions = new Set<string>();
  const dataset = parseRecords(
    'items',
    await fetchWireItems(client),
    z.compile(wireItemSchema),
    (wireItem) => {
      if (wireItem.addedIn) versions.add(wireItem.addedIn);
      return mapItem(wireItem);
    },
  );
  return { ...dataset, patch: findLatestVersion(versions) };
}
