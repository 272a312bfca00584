import { type ReactNode, useRef } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { hasNeighbors } from '@/domain/graph/graphNeighbors';
import { useCatalog } from '@/hooks/useCatalog';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import type { StackScreenProps } from '@/types/navigation';

import { CenterItemCard } from './CenterItemCard';
import type { GraphCanvasHandle } from './GraphCanvas';
import { GraphSkeleton } from './GraphSkeleton';
import { GraphView } from './GraphView';
import { useCenterHistory } from './useCenterHistory';

export function DependencyGraphScreen({ route }: StackScreenProps<'DependencyGraph'>): ReactNode {
  const { t } = useLocale();
  const canvasRef = useRef<GraphCanvasHandle>(null);
  const { centerId, pushCenter } = useCenterHistory(route.params.itemId);
  const catalog = useCatalog();
  const center = catalog.itemsById.get(centerId);
  const hasGraph = hasNeighbors(centerId, catalog);
  const lastKnownName = useLastKnownName('item', centerId);

  return (
    <Screen
      title={t('graph.title')}
      headerRight={
        hasGraph && (
          <IconButton
            icon="fit-to-screen-outline"
            accessibilityLabel={t('graph.fitToScreen')}
            onPress={() => canvasRef.current?.fitToScreen()}
          />
        )
      }
      requiredDatasets={[DATASETS.items]}
      skeleton={<GraphSkeleton />}
      footer={center && <CenterItemCard item={center} />}
    >
      {center ? (
        <GraphView center={center} canvasRef={canvasRef} onSelectCenter={pushCenter} />
      ) : (
        <NotFoundState lastKnownName={lastKnownName} />
      )}
    </Screen>
  );
}
