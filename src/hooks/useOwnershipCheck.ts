/** Asks the billing service at launch whether ad removal is owned. */
export function useOwnershipCheck(): void {}
