import type { ReactNode } from 'react';

import { GoalIcon } from '@/components/goals/GoalIcon';
import { TrackGoalButton } from '@/components/goals/TrackGoalButton';
import { ItemListRow } from '@/components/items/ItemListRow';
import { QuantityText } from '@/components/items/QuantityText';
import { ListRow } from '@/components/ui/ListRow';
import type { ItemRelation } from '@/domain/items/itemRelations';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { useOpenGoal } from '@/hooks/useOpenGoal';
import { formatGoalName } from '@/i18n/keepText';
import { joinDetails } from '@/utils/joinDetails';

import { BarterUseRow } from './BarterUseRow';

type RelationRowProps = { relation: ItemRelation };

export function RelationRow({ relation }: RelationRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const openGoal = useOpenGoal();
  const isNarrow = useIsNarrow();
  if (relation.kind === 'barter') return <BarterUseRow barterUse={relation} />;

  const quantity = <QuantityText quantity={relation.quantity} />;

  if (relation.kind === 'link') {
    const { linkKind, otherItem } = relation;
    return (
      <ItemListRow
        item={otherItem}
        subtitle={t(`itemDetail.relations.${linkKind}`)}
        trailing={quantity}
      />
    );
  }

  const { goal } = relation;
  const goalName = formatGoalName(relation, locale);
  const rowProps = {
    title: goalName,
    leading: <GoalIcon goal={goal} />,
    onPress: () => openGoal(goal),
  };
  if (relation.kind !== 'requirement') {
    const subtitle = t(`itemDetail.relations.${relation.kind}`);
    return <ListRow {...rowProps} subtitle={subtitle} trailing={quantity} />;
  }

  // A narrow row has no room for both the quantity and the button, so the subtitle takes the quantity.
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        isNarrow && `×${locale.formatNumber(relation.quantity)}`,
        t(`goals.kinds.${goal.kind}`),
        relation.isTracked && t('goals.tracked'),
      )}
      trailing={!isNarrow && quantity}
      control={<TrackGoalButton goal={goal} goalName={goalName} isTracked={relation.isTracked} />}
    />
  );
}
