import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { ChipRow } from '@/components/ui/ChipRow';
import type { GraphOptions } from '@/domain/graph/dependencyGraph';
import { EDGE_KINDS } from '@/domain/graph/graphNeighbors';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { toggleValue } from '@/utils/collections';
import { estimateTextWidth } from '@/utils/estimateTextWidth';

import { EDGE_STYLES } from './edgeStyles';
import { HopCountControl } from './HopCountControl';

/** Wider edge labels use compact chips, so that the hop control stays in view. */
const MAX_REGULAR_LABEL_WIDTH_EM = 10;

export type GraphFilters = Pick<GraphOptions, 'edgeKinds' | 'hopCount'>;

type GraphControlsProps = { filters: GraphFilters; onChange(filters: GraphFilters): void };

export function GraphControls({ filters, onChange }: GraphControlsProps): ReactNode {
  const { t } = useLocale();
  const isNarrow = useIsNarrow();
  const labelWidthEm = sumBy(EDGE_KINDS, (kind) => estimateTextWidth(t(`graph.edgeKinds.${kind}`)));
  return (
    <View className="px-4 pt-2.5">
      <ChipRow>
        {EDGE_KINDS.map((kind) => (
          <ChipButton
            key={kind}
            isCompact={isNarrow || labelWidthEm > MAX_REGULAR_LABEL_WIDTH_EM}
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
        <HopCountControl
          hopCount={filters.hopCount}
          onChange={(hopCount) => onChange({ ...filters, hopCount })}
        />
      </ChipRow>
    </View>
  );
}
