import type { Item } from '@/types/item';

import type { KeepContext } from './keepContext';
import { decideKeepLabel } from './keepRule';
import type { Requirement } from '../goals/requirements';
import { isBlueprint, isKey } from '../items/itemCategories';

/** A use of an item that the keep rule does not count as demand. */
export type KeepHint =
  | { kind: 'neededLater'; requirement: Requirement }
  | { kind: 'craftsIntoNeeded'; output: Item }
  | { kind: 'paysTrader'; traderId: string; traderName: string }
  | { kind: 'teachesBlueprint' | 'opensDoor' | 'feedsResearch' };

/** Returns the hints for `item`, most important first. */
export function listKeepHints(item: Item, context: KeepContext): KeepHint[] {
  const { catalog, progress, totalDemand } = context;
  const links = catalog.linksByInputId.get(item.id) ?? [];
  const hints: KeepHint[] = [];

  if (progress.demandScope === 'tracked') {
    const requirement = totalDemand.get(item.id)?.requirements.find(({ isTracked }) => !isTracked);
    if (requirement) hints.push({ kind: 'neededLater', requirement });
  }

  const craftLink = links.find(
    ({ kind, output }) => kind === 'craft' && decideKeepLabel(output, context).remainingDemand > 0,
  );
  if (craftLink) hints.push({ kind: 'craftsIntoNeeded', output: craftLink.output });

  if (isBlueprint(item)) hints.push({ kind: 'teachesBlueprint' });
  if (isKey(item)) hints.push({ kind: 'opensDoor' });

  const barterUse = catalog.barterUsesByItemId.get(item.id)?.[0];
  if (barterUse)
    hints.push({
      kind: 'paysTrader',
      traderId: barterUse.trader.id,
      traderName: barterUse.trader.name,
    });

  if (item.researchPoints || links.some(({ kind }) => kind === 'research')) {
    hints.push({ kind: 'feedsResearch' });
  }
  return hints;
}
