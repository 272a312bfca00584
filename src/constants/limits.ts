/** The largest inventory or craft quantity. */
export const MAX_QUANTITY = 9999;
