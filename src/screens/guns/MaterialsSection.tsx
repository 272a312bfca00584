import type { ReactNode } from 'react';

import { ShortfallRow } from '@/components/goals/ShortfallRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { computePartShortfalls } from '@/domain/guns/partGoals';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useProgressStore } from '@/stores/progressStore';

type MaterialsSectionProps = { partIds: readonly string[] };

export function MaterialsSection({ partIds }: MaterialsSectionProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const catalog = useCatalog();
  const progress = useProgressStore();
  const shortfalls = computePartShortfalls(catalog, progress, partIds);
  if (shortfalls.length === 0) return null;
  return (
    <Section
      title={t('guns.materials.title')}
      detail={t('guns.materials.openKeepList')}
      onPressDetail={() => openScreen('Tabs', { screen: 'Keep' })}
    >
      <ListGroup>
        {shortfalls.map((shortfall) => (
          <ShortfallRow key={shortfall.itemId} shortfall={shortfall} />
        ))}
      </ListGroup>
    </Section>
  );
}
