import * as z from 'zod';

import type { JsonClient } from '../jsonClient';
import { parseEnvelope } from '../parseRecords';
import { API_URL } from './urls';

const envelopeSchema = z.object({ items: z.array(z.unknown()) });

function isPlaceholder(wireItem: unknown): boolean {
  return (
    typeof wireItem === 'object' &&
    wireItem !== null &&
    '_placeholder' in wireItem &&
    Boolean(wireItem._placeholder)
  );
}

/** Returns the unvalidated rows of the items endpoint, from which several datasets derive. */
export async function fetchWireItems(client: JsonClient): Promise<unknown[]> {
  const { items } = parseEnvelope(
    'items',
    await client.getJson(`${API_URL}/items`),
    envelopeSchema,
  );
  return items.filter((wireItem) => !isPlaceholder(wireItem));
}
