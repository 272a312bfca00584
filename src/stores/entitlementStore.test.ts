import { applyOwnershipResult, useEntitlementStore } from './entitlementStore';

const INDEFINITE_STATUSES = [
  'pending',
  'notFound',
  'cancelled',
  'failed',
  'unreachable',
  'unavailable',
] as const;
const OWNED_STATE = { adFree: true, purchaseToken: 'current' };

beforeEach(() => useEntitlementStore.setState({ adFree: false }, true));

it('stores an owned purchase', () => {
  applyOwnershipResult({ status: 'owned', purchaseToken: 'current' });

  expect(useEntitlementStore.getState()).toEqual(OWNED_STATE);
});

it.each(INDEFINITE_STATUSES)('does not grant ad removal on %s', (status) => {
  applyOwnershipResult({ status });

  expect(useEntitlementStore.getState()).toEqual({ adFree: false });
});

it.each(INDEFINITE_STATUSES)('does not revoke ad removal on %s', (status) => {
  useEntitlementStore.setState(OWNED_STATE);

  applyOwnershipResult({ status });

  expect(useEntitlementStore.getState()).toEqual(OWNED_STATE);
});

it('revokes ad removal when the stored purchase is revoked', () => {
  useEntitlementStore.setState(OWNED_STATE);

  applyOwnershipResult({ status: 'revoked', purchaseToken: 'current' });

  expect(useEntitlementStore.getState()).toEqual({ adFree: false });
});

it('ignores the revocation of an earlier purchase', () => {
  useEntitlementStore.setState(OWNED_STATE);

  applyOwnershipResult({ status: 'revoked', purchaseToken: 'earlier' });

  expect(useEntitlementStore.getState()).toEqual(OWNED_STATE);
});
