import type { ComponentType } from 'react';

import type { AdsService, BannerProps } from './adsService';

/** Serves the app's own `houseBanner`. An ad vendor's adapter replaces this file. */
export function createAdsAdapter(houseBanner: ComponentType<BannerProps>): AdsService {
  return { showBanner: () => houseBanner };
}
