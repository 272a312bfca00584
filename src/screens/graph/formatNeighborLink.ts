import type { GraphNeighbor } from '@/domain/graph/graphNeighbors';
import type { Locale } from '@/i18n/locale';

/** Returns a sentence for the edge to `neighbor`, such as `Bandage uses 5 Fabric`. */
export function formatNeighborLink(
  { edgeKind, link }: GraphNeighbor,
  { t, localizeText }: Locale,
): string {
  return t(`graph.edgeLabels.${edgeKind}`, {
    input: localizeText(link.input.name),
    output: localizeText(link.output.name),
    quantity: link.quantity,
  });
}
