import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/items/ItemIcon';
import { RemovedChip } from '@/components/RemovedChip';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getInventoryQuantity, setInventoryQuantity, setKeepOverride } from '@/domain/progress';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { updateProgress, useProgressStore } from '@/stores/progressStore';

type RemovedItemRowProps = { itemId: string };

export function RemovedItemRow({ itemId }: RemovedItemRowProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const { showUndo } = useToast();
  const name = useLastKnownName('item', itemId) ?? t('common.unknownName');
  const quantity = useProgressStore((progress) => getInventoryQuantity(progress, itemId));

  function deleteRecords(): void {
    const undoChange = updateProgress((progress) =>
      setKeepOverride(setInventoryQuantity(progress, itemId, 0), itemId, undefined),
    );
    showUndo(t('common.deletedToast', { name }), undoChange);
  }

  return (
    <Card>
      <ListRow
        title={name}
        subtitle={<RemovedChip />}
        leading={<ItemIcon item={undefined} />}
        trailing={quantity > 0 && <Text variant="row">×{formatNumber(quantity)}</Text>}
        control={
          <IconButton
            icon="trash-can-outline"
            color="muted"
            accessibilityLabel={t('common.deleteNamed', { name })}
            onPress={deleteRecords}
          />
        }
      />
    </Card>
  );
}
