import type { ReactNode } from 'react';

import { GOAL_STYLES } from '@/components/goals/goalStyles';
import { ExpandableListSection } from '@/components/ui/ExpandableListSection';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { listItemUses } from '@/domain/items/itemRelations';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

import { RelationRow } from './RelationRow';
import { useDeepKeepSelector } from './useDeepKeepSelector';

type UsesSectionProps = { item: Item };

export function UsesSection({ item }: UsesSectionProps): ReactNode {
  const { t } = useLocale();
  const uses = useDeepKeepSelector((context) => listItemUses(item, context));
  const researchRow = item.researchPoints !== undefined && (
    <ListRow
      title={t('itemDetail.research.points', { count: item.researchPoints })}
      subtitle={t('itemDetail.relations.research')}
      leading={<IconTile {...GOAL_STYLES.research} />}
    />
  );
  return (
    <ExpandableListSection
      title={t('itemDetail.uses')}
      rows={uses}
      renderRow={(relation, index) => <RelationRow key={index} relation={relation} />}
      pinnedRow={researchRow}
    />
  );
}
