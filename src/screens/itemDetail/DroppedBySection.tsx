import type { ReactNode } from 'react';

import { EnemyListRow } from '@/components/enemies/EnemyListRow';
import { ExpandableListSection } from '@/components/ui/ExpandableListSection';
import { useItemSourceIndex } from '@/hooks/useItemSourceIndex';
import { useLocale } from '@/hooks/useLocale';
import { formatDropChance } from '@/i18n/formatDropChance';
import type { Item } from '@/types/item';
import { joinDetails } from '@/utils/joinDetails';

type DroppedBySectionProps = { item: Item };

export function DroppedBySection({ item }: DroppedBySectionProps): ReactNode {
  const locale = useLocale();
  const drops = useItemSourceIndex().dropsByItemId.get(item.id) ?? [];
  return (
    <ExpandableListSection
      title={locale.t('bestiary.droppedBy')}
      rows={drops}
      renderRow={({ enemy, chance }) => (
        <EnemyListRow
          key={enemy.id}
          enemy={enemy}
          subtitle={joinDetails(
            formatDropChance(chance, locale),
            enemy.toughness && locale.t(`bestiary.toughness.${enemy.toughness}`),
          )}
        />
      )}
    />
  );
}
