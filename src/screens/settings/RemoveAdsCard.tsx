import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CornerGlow } from '@/components/ui/CornerGlow';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useEntitlementStore } from '@/stores/entitlementStore';

import { PurchaseControls } from './PurchaseControls';

export function RemoveAdsCard(): ReactNode {
  const { t } = useLocale();
  const adFree = useEntitlementStore((entitlement) => entitlement.adFree);
  return (
    <Card className="gap-3 p-4">
      <CornerGlow />
      <View className="flex-row items-center gap-3">
        <IconTile icon={adFree ? 'check-decagram' : 'star-four-points'} color="primary" size={44} />
        <View aria-live="polite" className="flex-1">
          <Text variant="row" role="heading">
            {adFree ? t('purchase.ownedTitle') : t('purchase.title')}
          </Text>
          <Text variant="secondary">
            {adFree ? t('purchase.ownedSubtitle') : t('purchase.subtitle')}
          </Text>
        </View>
      </View>
      {!adFree && <PurchaseControls />}
    </Card>
  );
}
