import type { GraphNode } from '@/domain/graph/dependencyGraph';
import type { GraphNeighbor } from '@/domain/graph/graphNeighbors';
import { parseWeaponName } from '@/domain/guns/weaponFamilies';
import type { Locale } from '@/i18n/locale';

/** An amplified weapon is labelled with its perks, which are all that distinguishes its variants. */
export function formatNodeLabel(node: GraphNode, { t, localizeText }: Locale): string {
  if (node.kind === 'overflow') return t('graph.more');
  const { title, perkNames } = parseWeaponName(localizeText(node.item.name));
  return perkNames ?? title;
}

/** Returns a sentence for the edge to `neighbor`, such as `Bandage uses 5 Fabric`. */
function describeLink({ edgeKind, link }: GraphNeighbor, { t, localizeText }: Locale): string {
  return t(`graph.edgeLabels.${edgeKind}`, {
    input: localizeText(link.input.name),
    output: localizeText(link.output.name),
    quantity: link.quantity,
  });
}

/** Returns the accessibility label of `node`. */
export function describeNode(node: GraphNode, locale: Locale): string {
  const { t, localizeText } = locale;
  if (node.kind === 'overflow') {
    return t('graph.overflowLabel', {
      name: localizeText(node.parent.name),
      side: t(`graph.sides.${node.side}`),
      total: node.neighbors.length,
    });
  }
  const name = localizeText(node.item.name);
  return node.neighbor ? `${name}: ${describeLink(node.neighbor, locale)}` : name;
}
