import sumBy from 'lodash/sumBy';

import type { ResolvedOffer } from './offerIndex';
import type { KeepContext } from '../keep/keepContext';
import { decideKeepLabel } from '../keep/keepRule';
import { getInventoryQuantity } from '../progress';

/** Returns how many units of one accepted item reach `requiredValue` on their own. */
export function countRequiredUnits(requiredValue: number, barterValue: number): number {
  return Math.ceil(requiredValue / barterValue);
}

/** Returns the barter value of the accepted items in the inventory that the player need not keep. */
export function computeSurplusBarterValue(offer: ResolvedOffer, context: KeepContext): number {
  return sumBy(offer.costItems, ({ item, barterValue = 0 }) => {
    if (!item) return 0;
    const { label, requiredQuantity } = decideKeepLabel(item, context);
    if (label === undefined || label === 'keep') return 0;
    const surplusQuantity = getInventoryQuantity(context.progress, item.id) - requiredQuantity;
    return Math.max(0, surplusQuantity) * barterValue;
  });
}
