import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/useLocale';

import { PurchaseNotice } from './PurchaseNotice';
import { useRemoveAdsPurchase } from './useRemoveAdsPurchase';

/** The buttons are side by side while both labels fit on one line, and stacked otherwise. */
export function PurchaseControls(): ReactNode {
  const { t } = useLocale();
  const { price, isStoreUnavailable, activeRequest, reportedResult, sendRequest } =
    useRemoveAdsPurchase();
  return (
    <>
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          label={t('purchase.restore')}
          variant="secondary"
          isLoading={activeRequest === 'restorePurchases'}
          isDisabled={activeRequest === 'purchaseRemoveAds'}
          onPress={() => sendRequest('restorePurchases')}
          className="min-w-[45%] max-w-full grow"
        />
        <Button
          label={price === undefined ? t('purchase.buy') : t('purchase.buyFor', { price })}
          isLoading={activeRequest === 'purchaseRemoveAds'}
          isDisabled={activeRequest === 'restorePurchases' || isStoreUnavailable}
          onPress={() => sendRequest('purchaseRemoveAds')}
          className="min-w-[45%] max-w-full grow"
        />
      </View>
      {reportedResult && <PurchaseNotice result={reportedResult} />}
    </>
  );
}
