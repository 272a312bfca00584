import { screen } from '@testing-library/react-native';

const DEFECT_PATTERN =
  /Something went wrong|NaN|undefined|\bnull\b|Infinity|∞|\[object |\{\{|native code|Invalid Date/;

function listTexts(node): string[] {
  if (!node) return [];
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listTexts);
  return listTexts([node.props.accessibilityLabel, node.props['aria-label'], node.children]);
}

/** Returns each rendered text or label that shows the crash state or an unformatted value. */
export function listDefectiveTexts() {
  return listTexts(screen.toJSON()).filter((text) => DEFECT_PATTERN.test(text));
}
