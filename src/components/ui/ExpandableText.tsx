import { type ReactNode, useState } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLLAPSED_LINE_COUNT = 3;
/** Text up to this length is always shown in full, since collapsing it would save little or nothing. */
const MAX_SHORT_TEXT_LENGTH = 180;

type ExpandableTextProps = { text: string };

/** A secondary paragraph. A long one shows its first lines until it is pressed. */
export function ExpandableText({ text }: ExpandableTextProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_SHORT_TEXT_LENGTH) return <Text variant="secondary">{text}</Text>;

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="flex-row items-end gap-1"
    >
      <Text
        variant="secondary"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        className="flex-1"
      >
        {isExpanded ? text : text.replace(/\n+/g, ' ')}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" size={18} />
    </Touchable>
  );
}
