import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InventoryStepper } from '@/components/items/InventoryStepper';
import { KEEP_LABEL_STYLES } from '@/components/keep/keepLabelStyles';
import { KeepReason } from '@/components/keep/KeepReason';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { formatKeepLabel } from '@/i18n/keepText';
import type { Item } from '@/types/item';

import { KeepHintList } from './KeepHintList';
import { KeepOverrideControl } from './KeepOverrideControl';

type KeepDecisionCardProps = { item: Item };

export function KeepDecisionCard({ item }: KeepDecisionCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const decision = useKeepDecision(item);
  const { icon, color } = KEEP_LABEL_STYLES[decision.label ?? 'unknown'];

  return (
    <Card testID="keep-decision" tint={color} className="gap-3 p-4 pb-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} color={color} size={44} />
        <View className="flex-1" aria-live="polite">
          <Text testID="keep-label" variant="title" color={color}>
            {formatKeepLabel(decision, locale)}
          </Text>
          <KeepReason item={item} isEmphasized />
        </View>
      </View>
      <KeepOverrideControl itemId={item.id} />
      <View className="flex-row items-center gap-3">
        <Text variant="row" className="flex-1">
          {t('itemDetail.inventory')}
        </Text>
        <InventoryStepper item={item} />
      </View>
      <KeepHintList item={item} />
    </Card>
  );
}
