import { type ReactNode, useState } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { useCatalog } from '@/hooks/useCatalog';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import type { StackScreenProps } from '@/types/navigation';

import { FarmingGuide } from './FarmingGuide';
import { FARMING_DATASETS } from './useFarmingIndex';

export function FarmingGuideScreen({ route }: StackScreenProps<'FarmingGuide'>): ReactNode {
  const { itemId } = route.params;
  const { t, localizeText } = useLocale();
  const item = useCatalog().itemsById.get(itemId);
  const lastKnownName = useLastKnownName('item', itemId);
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  return (
    <Screen
      title={item && !isHeroVisible ? localizeText(item.name) : t('farming.guideTitle')}
      requiredDatasets={[DATASETS.items, DATASETS.maps]}
      optionalDatasets={FARMING_DATASETS}
      skeleton={<DetailSkeleton />}
    >
      {item ? (
        <FarmingGuide item={item} onHeroVisibilityChange={setIsHeroVisible} />
      ) : (
        <NotFoundState lastKnownName={lastKnownName} />
      )}
    </Screen>
  );
}
