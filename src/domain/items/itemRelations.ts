import uniqBy from 'lodash/uniqBy';

import type { Item } from '@/types/item';
import type { LocalizedText } from '@/types/language';
import type { TrackedGoal } from '@/types/progress';
import { bucketSortBy } from '@/utils/collections';

import type { Catalog } from '../catalog';
import { listRequirements, type Requirement } from '../goals/requirements';
import { findGoal } from '../goals/trackedGoals';
import type { KeepContext } from '../keep/keepContext';
import { EMPTY_PROGRESS } from '../progress';
import type { BarterUse } from './barterUses';
import { sumQuantity } from './ingredients';
import type { ItemLink } from './itemIndex';

type ListedLinkKind = Exclude<ItemLink['kind'], 'tier' | 'research'>;

type GoalRelation = { goal: TrackedGoal; name: LocalizedText; quantity: number };

/** One use of an item, or one way to get it. */
export type ItemRelation =
  | ({ kind: 'requirement'; isTracked: boolean } & GoalRelation)
  | ({ kind: 'inactive' | 'questReward' | 'projectReward' } & GoalRelation)
  | { kind: 'link'; linkKind: ListedLinkKind; otherItem: Item; quantity: number }
  | ({ kind: 'barter' } & BarterUse);

function listLinkRelations(
  links: ItemLink[],
  linkKind: ListedLinkKind,
  end: 'input' | 'output',
): ItemRelation[] {
  const matchingLinks = links.filter(({ kind }) => kind === linkKind);
  // Several lower tiers can upgrade into one item with the same material.
  const distinctLinks = linkKind === 'upgrade' ? uniqBy(matchingLinks, end) : matchingLinks;
  return distinctLinks.map((link) => ({
    kind: 'link',
    linkKind,
    otherItem: link[end],
    quantity: link.quantity,
  }));
}

/** Returns the requirements of `itemId` that the player has finished or skipped. */
function listInactiveRequirements(
  itemId: string,
  activeRequirements: Requirement[],
  catalog: Catalog,
): Requirement[] {
  const activeCosts = new Set(activeRequirements.map(({ cost }) => cost));
  const quests = catalog.questsByItemId.get(itemId) ?? [];
  return listRequirements({ ...catalog, quests }, EMPTY_PROGRESS).filter(
    ({ cost }) => sumQuantity(cost, itemId) > 0 && !activeCosts.has(cost),
  );
}

/** Returns everything that consumes `item`. Tracking a listed use does not change its position. */
export function listItemUses(
  { id }: Item,
  { catalog, progress, totalDemand }: KeepContext,
): ItemRelation[] {
  const requirements = (totalDemand.get(id)?.requirements ?? []).filter(
    ({ goal }) => goal.kind !== 'research',
  );
  const links = catalog.linksByInputId.get(id) ?? [];
  const trackedCrafts = progress.goals
    .filter(({ kind }) => kind === 'craft')
    .map(({ refId }) => catalog.itemsById.get(refId));
  // A tracked craft is listed as a requirement instead.
  const untrackedLinks = links.filter(({ output }) => !trackedCrafts.includes(output));
  const researchRelations = links
    .filter(({ kind }) => kind === 'research')
    .map(({ output, quantity }): ItemRelation => ({
      kind: 'requirement',
      goal: { kind: 'research', refId: output.id },
      name: output.name,
      isTracked: findGoal(progress, 'research', output.id) !== undefined,
      quantity,
    }));
  return [
    ...requirements.map(({ goal, name, cost, isTracked }): ItemRelation => ({
      kind: 'requirement',
      goal,
      name,
      isTracked,
      quantity: sumQuantity(cost, id),
    })),
    ...listLinkRelations(untrackedLinks, 'craft', 'output'),
    ...listLinkRelations(untrackedLinks, 'upgrade', 'output'),
    ...researchRelations,
    ...(catalog.barterUsesByItemId.get(id) ?? []).map((use): ItemRelation => ({
      kind: 'barter',
      ...use,
    })),
    ...listLinkRelations(links, 'repair', 'output'),
    ...listInactiveRequirements(id, requirements, catalog).map(
      ({ goal, name, cost }): ItemRelation => ({
        kind: 'inactive',
        goal,
        name,
        quantity: sumQuantity(cost, id),
      }),
    ),
  ];
}

/** Returns the rewards that include `item`, then the items that break down into it, best yield first. */
export function listItemSources({ id }: Item, catalog: Catalog): ItemRelation[] {
  const links = bucketSortBy(catalog.linksByOutputId.get(id) ?? [], ({ quantity }) => -quantity);
  const questRewards = (catalog.questsByItemId.get(id) ?? []).map((quest): ItemRelation => ({
    kind: 'questReward',
    goal: { kind: 'quest', refId: quest.id },
    name: quest.name,
    quantity: sumQuantity([...quest.rewards, ...quest.optionalRewards], id),
  }));
  const projectRewards = catalog.openProjects.flatMap((project) =>
    project.phases.map(({ phase, rewards }): ItemRelation => ({
      kind: 'projectReward',
      goal: { kind: 'project', refId: project.id, phase },
      name: project.name,
      quantity: sumQuantity(rewards, id),
    })),
  );
  return [
    ...[...questRewards, ...projectRewards].filter(({ quantity }) => quantity > 0),
    ...listLinkRelations(links, 'recycle', 'input'),
    ...listLinkRelations(links, 'salvage', 'input'),
  ];
}
