import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { ChipRow } from '@/components/ui/ChipRow';
import type { GraphOptions } from '@/domain/graph/dependencyGraph';
import { EDGE_KINDS } from '@/domain/graph/graphNeighbors';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { toggleValue } from '@/utils/collections';

import { EDGE_STYLES } from './edgeStyles';

export type GraphFilters = Pick<GraphOptions, 'edgeKinds' | 'hopCount'>;

type GraphControlsProps = { filters: GraphFilters; onChange(filters: GraphFilters): void };

export function GraphControls({ filters, onChange }: GraphControlsProps): ReactNode {
  const { t } = useLocale();
  const isNarrow = useIsNarrow();
  return (
    <View className="px-4 pt-2.5">
      <ChipRow>
        {EDGE_KINDS.map((kind) => (
          <ChipButton
            key={kind}
            isCompact={isNarrow}
            role="checkbox"
            label={t(`graph.edgeKinds.${kind}`)}
            icon={EDGE_STYLES[kind].icon}
            iconColor={filters.edgeKinds.includes(kind) ? EDGE_STYLES[kind].color : 'muted'}
            isSelected={filters.edgeKinds.includes(kind)}
            onPress={() =>
              onChange({ ...filters, edgeKinds: toggleValue(filters.edgeKinds, kind) })
            }
          />
        ))}
        <ChipButton
          role="checkbox"
          isCompact={isNarrow}
          label={t('graph.hopCount', { count: 2 })}
          isSelected={filters.hopCount === 2}
          onPress={() => onChange({ ...filters, hopCount: filters.hopCount === 2 ? 1 : 2 })}
        />
      </ChipRow>
    </View>
  );
}
