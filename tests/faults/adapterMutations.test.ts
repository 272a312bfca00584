import get from 'lodash/get';

import { SourceError } from '@/services/gameData/sourceError';
import type { DatasetDefinition } from '@/services/sync/datasets';

import {
  createWireGameData,
  ENDPOINTS,
  WIRE_BODIES,
  type WireBodies,
} from '../support/wire/endpoints';
import { applyMutation, listFieldPaths, MUTATIONS } from '../support/wire/mutations';

/** A stat is shown as the source gives it, so it can be a number as well as text. */
const NUMERIC_STAT_TYPE = '*.stats.Glow: number';

function describeType(value: unknown) {
  if (value === null) return 'null';
  if (Array.isArray(value)) return 'array';
  const isDefective =
    typeof value !== 'object' && /NaN|Infinity|undefined|null|\[object/.test(String(value));
  return isDefective ? String(value) : typeof value;
}

/** Returns `<path>: <type>` for each defined field of the output, with `*` for an array index. */
async function listOutputTypes(dataset: DatasetDefinition, bodies: WireBodies) {
  try {
    const { records } = await dataset.fetchDataset(createWireGameData(bodies));
    return listFieldPaths(records)
      .filter((path) => get(records, path) !== undefined)
      .map((path) => `${path.join('.').replace(/\d+/g, '*')}: ${describeType(get(records, path))}`);
  } catch (error) {
    return error instanceof SourceError ? [] : [String(error)];
  }
}

describe.each(ENDPOINTS)('the $name endpoint', ({ name, datasets }) => {
  it.each(datasets)('has only valid records of $name in its fixture', async (dataset) => {
    const { invalidRecordIds = [] } = await dataset.fetchDataset(createWireGameData());

    expect(invalidRecordIds).toEqual([]);
  });

  it.each(datasets)(
    'yields well-typed $name or a SourceError for every mutation',
    async (dataset) => {
      const expectedTypes = new Set([
        ...(await listOutputTypes(dataset, WIRE_BODIES)),
        NUMERIC_STAT_TYPE,
      ]);

      const violations = [];
      for (const mutation of MUTATIONS.filter(({ path }) => path[0] === name)) {
        const types = await listOutputTypes(dataset, applyMutation(WIRE_BODIES, mutation));
        const unexpectedTypes = types.filter((type) => !expectedTypes.has(type));
        if (unexpectedTypes.length > 0) violations.push({ mutation, unexpectedTypes });
      }

      expect(violations).toEqual([]);
    },
  );
});
