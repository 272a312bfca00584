import { type ReactNode, type Ref, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import {
  buildDependencyGraph,
  type GraphNode,
  type OverflowNode,
} from '@/domain/graph/dependencyGraph';
import { EDGE_KINDS } from '@/domain/graph/graphNeighbors';
import { useCatalog } from '@/hooks/useCatalog';
import { useNeededItemIds } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';
import { playSelectionHaptic } from '@/utils/haptics';

import { GraphCanvas, type GraphCanvasHandle } from './GraphCanvas';
import { GraphControls, type GraphFilters } from './GraphControls';
import { GraphEmptyState } from './GraphEmptyState';
import { OverflowSheet } from './OverflowSheet';

/** Below this window height, full columns would be scaled down until their labels are illegible. */
const MIN_REGULAR_WINDOW_HEIGHT = 720;

const DEFAULT_FILTERS: GraphFilters = { edgeKinds: EDGE_KINDS, hopCount: 2 };

type GraphViewProps = {
  center: Item;
  canvasRef: Ref<GraphCanvasHandle>;
  onSelectCenter(itemId: string): void;
};

export function GraphView({ center, canvasRef, onSelectCenter }: GraphViewProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const catalog = useCatalog();
  const neededItemIds = useNeededItemIds();
  const density = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT ? 'compact' : 'regular';
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [overflow, setOverflow] = useState<{ node: OverflowNode; isOpen: boolean }>();
  const graph = useMemo(
    () => buildDependencyGraph(center, catalog, { ...filters, density, neededItemIds }),
    [center, catalog, filters, density, neededItemIds],
  );

  const isFiltered = filters.edgeKinds.length < EDGE_KINDS.length;

  function handlePressNode(node: GraphNode): void {
    playSelectionHaptic();
    if (node.kind === 'overflow') setOverflow({ node, isOpen: true });
    else if (node.column === 0) openScreen('ItemDetail', { itemId: node.id });
    else onSelectCenter(node.id);
  }

  return (
    <>
      {(graph.edges.length > 0 || isFiltered) && (
        <GraphControls filters={filters} onChange={setFilters} />
      )}
      {graph.edges.length === 0 ? (
        <GraphEmptyState
          isFiltered={isFiltered}
          onClearFilters={() => setFilters(DEFAULT_FILTERS)}
        />
      ) : (
        <>
          <View className="flex-row justify-between px-5 pb-1 pt-2">
            <Text variant="section">{t('graph.sides.input')}</Text>
            <Text variant="section">{t('graph.sides.output')}</Text>
          </View>
          <GraphCanvas
            ref={canvasRef}
            graph={graph}
            neededItemIds={neededItemIds}
            onPressNode={handlePressNode}
          />
        </>
      )}
      {overflow && (
        <OverflowSheet
          {...overflow}
          onClose={() => setOverflow({ ...overflow, isOpen: false })}
          onSelectItem={onSelectCenter}
        />
      )}
    </>
  );
}
