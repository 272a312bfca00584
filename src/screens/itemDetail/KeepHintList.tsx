import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listKeepHints } from '@/domain/keep/keepHints';
import type { Item } from '@/types/item';

import { KeepHintRow } from './KeepHintRow';
import { useDeepKeepSelector } from './useDeepKeepSelector';

type KeepHintListProps = { item: Item };

/** The uses that the label does not count. Each opens the goal, item or trader that it names. */
export function KeepHintList({ item }: KeepHintListProps): ReactNode {
  const hints = useDeepKeepSelector((context) => listKeepHints(item, context));
  if (hints.length === 0) return null;
  return (
    <View className="-mb-2 border-t border-foreground/10 pt-0.5">
      {hints.map((hint) => (
        <KeepHintRow key={hint.kind} hint={hint} />
      ))}
    </View>
  );
}
