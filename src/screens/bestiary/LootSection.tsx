import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/items/ItemIcon';
import { ItemRow } from '@/components/items/ItemRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { buildLootTable } from '@/domain/bestiary/enemyDrops';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { formatDropChance } from '@/i18n/formatDropChance';
import type { Enemy } from '@/types/enemy';

type LootSectionProps = { enemy: Enemy };

export function LootSection({ enemy }: LootSectionProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const rows = buildLootTable(enemy, useCatalog());
  return (
    <Section title={t('bestiary.loot')}>
      {rows.map(({ item, englishName, chance }) =>
        item ? (
          <ItemRow key={item.id} item={item} detail={formatDropChance(chance, locale)} />
        ) : (
          <Card key={englishName}>
            <ListRow
              title={englishName}
              subtitle={formatDropChance(chance, locale)}
              leading={<ItemIcon item={undefined} />}
            />
          </Card>
        ),
      )}
      {rows.length === 0 && <NoticeCard icon="package-variant" message={t('bestiary.noLoot')} />}
      {rows.length > 0 && rows.every(({ chance }) => chance === undefined) && (
        <Text variant="secondary" className="px-1">
          {t('bestiary.noChances')}
        </Text>
      )}
    </Section>
  );
}
