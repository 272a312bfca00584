import type { ComponentType } from 'react';

export type AdsService = {
  /** Returns the banner component, or `null` when there is no ad to show. */
  showBanner(): ComponentType | null;
};
