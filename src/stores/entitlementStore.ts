import * as z from 'zod';
import { create } from 'zustand';

import { persistValue } from './persistence/persistence';

const useEntitlementStore = create<object>(() => ({}));

export const entitlementPersistence = persistValue(useEntitlementStore, {
  name: 'entitlement',
  schema: z.object({}),
});
