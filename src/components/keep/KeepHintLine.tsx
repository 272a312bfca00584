import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listKeepHints } from '@/domain/keep/keepHints';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { formatKeepHint } from '@/i18n/keepText';
import type { Item } from '@/types/item';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type KeepHintLineProps = { item: Item };

/** The first use of `item` that its label does not count. Item detail lists and links all of them. */
export function KeepHintLine({ item }: KeepHintLineProps): ReactNode {
  const locale = useLocale();
  const text = useKeepSelector((context) => {
    const [hint] = listKeepHints(item, context);
    return hint && formatKeepHint(hint, locale);
  });
  if (text === undefined) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="information-outline" color="planner" size={14} />
      <Text variant="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
