import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { KEEP_LABEL_STYLES } from '@/components/keep/keepLabelStyles';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { GraphNode, ItemNode } from '@/domain/graph/dependencyGraph';
import { BADGE_OVERHANG, getNodeMetrics, LABEL_GAP } from '@/domain/graph/nodeMetrics';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/i18n/locale';
import { estimateWordWidth } from '@/utils/estimateWordWidth';

import { formatNeighborLink } from './formatNeighborLink';

/** Weapon variants are named `<weapon> · <perks>`, and only the perks tell them apart. */
const VARIANT_PREFIX = /^.* · /;
/** A label shrinks within this range so that its longest word is not broken. */
const MIN_FONT_SIZE = 8;
const MAX_FONT_SIZE = 11;
const LABEL_INSET = 4;

function formatLabel(node: GraphNode, { t, localizeText }: Locale): string {
  if (node.kind === 'overflow') return t('graph.more');
  return localizeText(node.item.name).replace(VARIANT_PREFIX, '');
}

function formatAccessibilityLabel(node: GraphNode, locale: Locale): string {
  const { t, localizeText } = locale;
  if (node.kind === 'overflow') {
    return t('graph.overflowLabel', {
      name: localizeText(node.parent.name),
      side: t(`graph.sides.${node.side}`),
      total: node.neighbors.length,
    });
  }
  const name = localizeText(node.item.name);
  return node.neighbor ? `${name}: ${formatNeighborLink(node.neighbor, locale)}` : name;
}

function ItemTile({ node, isNeeded }: { node: ItemNode; isNeeded: boolean }): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <View>
      <ItemIcon item={node.item} size={getNodeMetrics(node.column).tileSize} />
      {!node.neighbor && (
        <View className="absolute inset-0 rounded-[18px] border-2 border-primary" />
      )}
      {node.neighbor && <Badge label={formatNumber(node.neighbor.link.quantity)} />}
      {node.neighbor && isNeeded && (
        <View className="absolute -left-1.5 -top-1.5 h-[18px] w-[18px] items-center justify-center rounded-full border-2 border-background bg-primary">
          <Icon name={KEEP_LABEL_STYLES.keep.icon} color="background" size={10} />
        </View>
      )}
    </View>
  );
}

type GraphNodeButtonProps = { node: GraphNode; isNeeded: boolean; onPress(): void };

export function GraphNodeButton({ node, isNeeded, onPress }: GraphNodeButtonProps): ReactNode {
  const locale = useLocale();
  const { tileSize, width, labelLineCount } = getNodeMetrics(node.column);
  const label = formatLabel(node, locale);
  const fontSize = clamp(
    (width - LABEL_INSET) / estimateWordWidth(label),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  return (
    <Touchable
      testID={`graph-${node.kind}-node`}
      aria-label={formatAccessibilityLabel(node, locale)}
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
      {/* Font scaling is off because the layout reserves a fixed box; pinching enlarges the text. */}
      <Text
        variant="micro"
        color={Math.abs(node.column) === 2 ? 'muted' : 'foreground'}
        numberOfLines={labelLineCount}
        allowFontScaling={false}
        className="max-w-full text-center"
        style={{ fontSize }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
