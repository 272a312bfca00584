import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';

/** Requests a banner on mount and labels it as an ad. Renders nothing if there is none or it fails. */
export function AdBanner(): ReactNode {
  const { t } = useLocale();
  const { ads } = useRuntime().services;
  const [Banner, setBanner] = useState(() => ads.showBanner());
  if (!Banner) return null;

  return (
    <View testID="ad-banner" className="overflow-hidden rounded-row border border-foreground/15">
      <Text variant="micro" color="muted" className="px-3.5 pt-2.5">
        {t('purchase.ad.label')}
      </Text>
      <Banner onLoadFailure={() => setBanner(null)} />
    </View>
  );
}
