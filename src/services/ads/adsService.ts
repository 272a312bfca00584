import type { ComponentType } from 'react';

export type BannerProps = {
  /** The banner calls this when it has no ad to show, which collapses its space. */
  onLoadFailure(): void;
};

export type AdsService = {
  /** Returns the banner component, or `null` when there is no ad to show. */
  showBanner(): ComponentType<BannerProps> | null;
};
