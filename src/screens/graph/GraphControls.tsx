import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { GraphOptions } from '@/domain/graph/dependencyGraph';
import { EDGE_KINDS } from '@/domain/graph/graphNeighbors';
import { useLocale } from '@/hooks/useLocale';
import { toggleValue } from '@/utils/collections';

import { EDGE_STYLES } from './edgeStyles';

const CHARACTER_WIDTH = 6;
const SEGMENT_PADDING = 27;

export type GraphFilters = Pick<GraphOptions, 'edgeKinds' | 'hopCount'>;

type GraphControlsProps = { filters: GraphFilters; onChange(filters: GraphFilters): void };

export function GraphControls({ filters, onChange }: GraphControlsProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="px-4 pt-2.5">
      <ChipRow>
        {EDGE_KINDS.map((kind) => (
          <ChipButton
            key={kind}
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
        <View
          className="ml-auto"
          style={{
            width:
              2 * (t('graph.hopCount', { count: 2 }).length * CHARACTER_WIDTH + SEGMENT_PADDING),
          }}
        >
          <SegmentedControl
            segments={([1, 2] as const).map((count) => ({
              value: count,
              label: t('graph.hopCount', { count }),
            }))}
            value={filters.hopCount}
            onChange={(hopCount) => onChange({ ...filters, hopCount })}
          />
        </View>
      </ChipRow>
    </View>
  );
}
