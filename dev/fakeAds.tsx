import { type ReactNode, useLayoutEffect } from 'react';

import { HouseBanner } from '@/components/ads/HouseBanner';
import type { AdsService, BannerProps } from '@/services/ads/adsService';

import { useScenarioStore } from './scenario';

function FakeBanner({ onLoadFailure }: BannerProps): ReactNode {
  const shouldFail = useScenarioStore((scenario) => scenario.ad === 'failure');

  useLayoutEffect(() => {
    if (shouldFail) onLoadFailure();
  }, [shouldFail, onLoadFailure]);

  return shouldFail ? null : <HouseBanner />;
}

export const fakeAds: AdsService = { showBanner: () => FakeBanner };
