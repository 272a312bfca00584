import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

import { useItemStats } from './useItemStats';

type StatsSectionProps = { item: Item };

export function StatsSection({ item }: StatsSectionProps): ReactNode {
  const { t } = useLocale();
  const stats = useItemStats(item);
  if (stats.length === 0) return null;
  return (
    <Section title={t('itemDetail.stats')}>
      <ListGroup>
        {stats.map(({ label, value }, index) => (
          <View
            key={index}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-4 px-4 py-2.5"
          >
            <Text color="muted">{label}</Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}
