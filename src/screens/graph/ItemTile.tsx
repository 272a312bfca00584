import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { KEEP_LABEL_STYLES } from '@/components/keep/keepLabelStyles';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import type { ItemNode } from '@/domain/graph/dependencyGraph';
import { getTileSize } from '@/domain/graph/nodeMetrics';
import { useLocale } from '@/hooks/useLocale';

type ItemTileProps = { node: ItemNode; isNeeded: boolean };

export function ItemTile({ node: { item, column, neighbor }, isNeeded }: ItemTileProps): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <View>
      <ItemIcon item={item} size={getTileSize(column)} />
      {neighbor ? (
        <Badge label={formatNumber(neighbor.link.quantity)} />
      ) : (
        <View className="absolute inset-0 rounded-[18px] border-2 border-primary" />
      )}
      {neighbor && isNeeded && (
        <View className="absolute -left-1.5 -top-1.5 h-[18px] w-[18px] items-center justify-center rounded-full border-2 border-background bg-primary">
          <Icon name={KEEP_LABEL_STYLES.keep.icon} color="background" size={10} />
        </View>
      )}
    </View>
  );
}
