import * as z from 'zod';

/** 9999-12-31T23:59:59Z; `Date` throws on much larger values. */
const MAX_EPOCH_SECONDS = 253_402_300_799;

/** Parses epoch seconds into an ISO 8601 date-time. */
export const epochSecondsSchema = z
  .number()
  .min(0)
  .max(MAX_EPOCH_SECONDS)
  .transform((seconds) => new Date(seconds * 1000).toISOString());
