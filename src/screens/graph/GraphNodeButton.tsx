import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  BADGE_OVERHANG,
  getTileSize,
  LABEL_GAP,
  LABEL_LINE_HEIGHT_EM,
  type LabeledNode,
} from '@/domain/graph/nodeMetrics';
import { useLocale } from '@/hooks/useLocale';

import { ItemTile } from './ItemTile';
import { describeNode } from './nodeText';

type GraphNodeButtonProps = LabeledNode & { isNeeded: boolean; onPress(): void };

export function GraphNodeButton({
  node,
  label: { lines, fontSize },
  isNeeded,
  onPress,
}: GraphNodeButtonProps): ReactNode {
  const locale = useLocale();
  const tileSize = getTileSize(node.column);
  return (
    <Touchable
      testID={`graph-${node.kind}-node`}
      aria-label={describeNode(node, locale)}
      onPress={onPress}
      className="items-center"
      style={{ paddingTop: BADGE_OVERHANG, gap: LABEL_GAP }}
    >
      {node.kind === 'item' ? (
        <ItemTile node={node} isNeeded={isNeeded} />
      ) : (
        <View
          className="items-center justify-center rounded-full bg-control"
          style={{ width: tileSize, height: tileSize }}
        >
          <Text variant="caption" allowFontScaling={false}>
            +{locale.formatNumber(node.neighbors.length)}
          </Text>
        </View>
      )}
      {/* Font scaling is off because the layout has broken the lines; pinching enlarges the text. */}
      <Text
        variant="secondary"
        color={Math.abs(node.column) === 2 ? 'muted' : 'foreground'}
        allowFontScaling={false}
        className="self-stretch text-center"
        style={{ fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT_EM }}
      >
        {lines.join('\n')}
      </Text>
    </Touchable>
  );
}
