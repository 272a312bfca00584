import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { OwnershipResult } from '@/services/billing/billingService';

const ICON_STYLES = {
  pending: { name: 'clock-outline', color: 'warning' },
  cancelled: { name: 'information-outline', color: 'muted' },
  notFound: { name: 'information-outline', color: 'info' },
  revoked: { name: 'information-outline', color: 'info' },
  unreachable: { name: 'cloud-alert-outline', color: 'warning' },
  unavailable: { name: 'store-off-outline', color: 'muted' },
  failed: { name: 'alert-circle-outline', color: 'error' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

type PurchaseNoticeProps = { result: OwnershipResult };

/** Explains a `result` that left ads on, with the store's own reason if it gave one. */
export function PurchaseNotice({ result }: PurchaseNoticeProps): ReactNode {
  const { t } = useLocale();
  const { status } = result;
  if (status === 'owned') return null;

  const reason = 'storeReason' in result ? result.storeReason : undefined;
  return (
    <View accessible role="alert" testID="purchase-notice" className="flex-row gap-2">
      <Icon {...ICON_STYLES[status]} size={18} />
      <View className="flex-1">
        <Text variant="secondary" color="foreground">
          {t(`purchase.notices.${status}`)}
        </Text>
        {reason ? <Text variant="secondary">{t('purchase.storeReason', { reason })}</Text> : null}
      </View>
    </View>
  );
}
