import * as fc from 'fast-check';
import times from 'lodash/times';

import type { Quest } from '@/types/quest';

import { buildQuestGraph, listAncestorQuests, listDescendantQuests } from './questGraph';
import { createQuest } from '../../../tests/support/builders';
import { createQuestChain } from '../../../tests/support/quests';

const DIAMOND = buildQuestGraph(
  createQuestChain({ d: ['b', 'c'], c: ['a'], b: ['a'], a: [], other: [] }),
);

function listIds(quests: readonly Quest[] = []) {
  return quests.map(({ id }) => id);
}

it('orders quests by chain depth', () => {
  expect(listIds(DIAMOND.orderedQuests)).toEqual(['a', 'other', 'c', 'b', 'd']);
});

it('lists a shared ancestor once', () => {
  expect(listIds(listAncestorQuests(DIAMOND, 'd'))).toEqual(['a', 'c', 'b']);
});

it('lists indirect descendants', () => {
  expect(listIds(listDescendantQuests(DIAMOND, 'a'))).toEqual(['c', 'b', 'd']);
});

it.each([
  ['an unknown prerequisite', ['a', 'unknown']],
  ['a self reference', ['a', 'b']],
  ['a repeated prerequisite', ['a', 'a']],
])('drops %s', (_, prerequisiteIds) => {
  const graph = buildQuestGraph(createQuestChain({ a: [], b: prerequisiteIds }));

  expect(listIds(graph.prerequisitesById.get('b'))).toEqual(['a']);
});

it('handles a chain of 2,000 quests that is listed from its end', () => {
  const quests = times(2000, (index) =>
    createQuest(`q${index}`, { prerequisiteIds: [`q${index + 1}`] }),
  );

  expect(listAncestorQuests(buildQuestGraph(quests), 'q0')).toHaveLength(1999);
});

it('orders each quest after its prerequisites, also when the data has cycles', () => {
  const prerequisiteLists = fc.array(fc.array(fc.nat(12).map((index) => `q${index}`)));

  fc.assert(
    fc.property(prerequisiteLists, (lists) => {
      const quests = lists.map((prerequisiteIds, index) =>
        createQuest(`q${index}`, { prerequisiteIds }),
      );
      const { orderedQuests, prerequisitesById } = buildQuestGraph(quests);

      orderedQuests.forEach(({ id }, index) => {
        expect(orderedQuests.slice(0, index)).toEqual(
          expect.arrayContaining(prerequisitesById.get(id) ?? []),
        );
      });
    }),
  );
});
