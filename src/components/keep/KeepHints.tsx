import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listKeepHints } from '@/domain/keep/keepHints';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { formatKeepHint } from '@/i18n/keepText';
import type { Item } from '@/types/item';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type KeepHintsProps = { item: Item; maxCount?: number };

/** The lines below the reason that name uses which the label does not count. */
export function KeepHints({ item, maxCount }: KeepHintsProps): ReactNode {
  const locale = useLocale();
  const lines = useKeepSelector((context) =>
    listKeepHints(item, context)
      .slice(0, maxCount)
      .map((hint) => formatKeepHint(hint, locale)),
  );
  if (lines.length === 0) return null;
  return (
    <View className="gap-0.5">
      {lines.map((line) => (
        <View key={line} className="flex-row items-center gap-1.5">
          <Icon name="information-outline" color="planner" size={14} />
          <Text variant="secondary" className="flex-1">
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}
