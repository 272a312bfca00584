import isString from 'lodash/isString';
import type { ReactNode } from 'react';

import { StatList } from '@/components/items/StatList';
import { MentionLinks } from '@/components/MentionLinks';
import { Section } from '@/components/ui/Section';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { useProseMentions } from '@/hooks/useMentions';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { DATASETS } from '@/services/sync/datasets';
import type { Item } from '@/types/item';

import { useItemStats } from './useItemStats';

type StatsSectionProps = { item: Item };

export function StatsSection({ item }: StatsSectionProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const weapon = useDataset(DATASETS.weapons).find(({ id }) => id === item.id);
  const stats = useItemStats(item, weapon);
  const mentions = useProseMentions(Object.values(item.stats).filter(isString), [item.id]);
  if (stats.length === 0) return null;
  return (
    <Section
      title={t('itemDetail.stats')}
      detail={weapon && t('guns.openBuilder')}
      onPressDetail={() => openScreen('GunBuilder', { weaponId: item.id })}
    >
      <StatList stats={stats} />
      <MentionLinks mentions={mentions} isCompact={false} className="-mt-1" />
    </Section>
  );
}
