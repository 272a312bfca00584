import { z } from 'zod';

import type { TraderIdentity } from '@/types/trader';

import traderIdentities from './data/traderIdentities.json';
import { createPortraitPicture } from './pictures';
import { paletteNameSchema } from './schemas';

const traderRowSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  icon: z.string(),
  palette: paletteNameSchema,
});

/** The last entry is the rotating trader. */
export const SAMPLE_TRADER_IDENTITIES: TraderIdentity[] = traderRowSchema
  .array()
  .parse(traderIdentities)
  .map(({ id, name, icon, palette }) => ({
    id,
    name,
    portraitUrl: createPortraitPicture(icon, palette),
  }));

export function getSampleTraderIdentity(traderId: string): TraderIdentity {
  const trader = SAMPLE_TRADER_IDENTITIES.find(({ id }) => id === traderId);
  if (!trader) {
    throw new Error(`No sample trader has the id "${traderId}"`);
  }
  return trader;
}
