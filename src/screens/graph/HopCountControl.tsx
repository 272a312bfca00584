import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { GraphOptions } from '@/domain/graph/dependencyGraph';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';

type HopCount = GraphOptions['hopCount'];

const HOP_COUNTS: readonly HopCount[] = [1, 2];

type HopCountControlProps = { hopCount: HopCount; onChange(hopCount: HopCount): void };

/** A segment for each hop count. A narrow screen has room only for a toggle of the second hop. */
export function HopCountControl({ hopCount, onChange }: HopCountControlProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const isNarrow = useIsNarrow();

  if (isNarrow) {
    return (
      <ChipButton
        role="checkbox"
        isCompact
        label={t('graph.hopCount', { count: 2 })}
        isSelected={hopCount === 2}
        onPress={() => onChange(hopCount === 2 ? 1 : 2)}
      />
    );
  }
  return (
    <View role="radiogroup" className="ml-auto flex-row rounded-control bg-foreground/10">
      {HOP_COUNTS.map((count) => {
        const label = t('graph.hopCount', { count });
        const isSelected = count === hopCount;
        return (
          <Touchable
            key={count}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(count)}
            className="h-11 min-w-11 p-1"
          >
            <View
              className={`grow items-center justify-center rounded-xl px-2 ${isSelected ? 'bg-foreground/15' : ''}`}
            >
              <Text variant="caption">{isSelected ? label : formatNumber(count)}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
