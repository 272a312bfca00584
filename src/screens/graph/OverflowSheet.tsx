import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { KeepLabelChip } from '@/components/keep/KeepLabelChip';
import { ListRow } from '@/components/ui/ListRow';
import { ListSheet } from '@/components/ui/ListSheet';
import { Text } from '@/components/ui/Text';
import type { OverflowNode } from '@/domain/graph/dependencyGraph';
import { useLocale } from '@/hooks/useLocale';
import { joinDetails } from '@/utils/joinDetails';

type OverflowSheetProps = {
  node: OverflowNode;
  isOpen: boolean;
  onClose(): void;
  onSelectItem(itemId: string): void;
};

export function OverflowSheet({
  node,
  isOpen,
  onClose,
  onSelectItem,
}: OverflowSheetProps): ReactNode {
  const { t, localizeText, formatNumber } = useLocale();

  function selectItem(itemId: string): void {
    onClose();
    onSelectItem(itemId);
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={localizeText(node.parent.name)}
      subtitle={joinDetails(
        t(`graph.sides.${node.side}`),
        t('graph.overflowCount', { total: node.neighbors.length }),
      )}
      rows={node.neighbors}
      getRowKey={({ item }) => item.id}
      renderRow={({ item, edgeKind, link }) => (
        <ListRow
          title={localizeText(item.name)}
          subtitle={
            <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
              <KeepLabelChip item={item} />
              <Text variant="secondary">{t(`graph.edgeKinds.${edgeKind}`)}</Text>
            </View>
          }
          leading={<ItemIcon item={item} />}
          trailing={
            <Text variant="row" isNumeric>
              ×{formatNumber(link.quantity)}
            </Text>
          }
          onPress={() => selectItem(item.id)}
        />
      )}
    />
  );
}
