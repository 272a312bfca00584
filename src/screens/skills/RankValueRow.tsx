import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type ColorName, COLORS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { RankValues } from '@/types/skill';

import { formatRankValue } from './skillText';

type RankValueRowProps = { rankValues: RankValues; rank: number; color: ColorName };

/** The value of a skill at each rank, with the current `rank` highlighted. */
export function RankValueRow({ rankValues, rank, color }: RankValueRowProps): ReactNode {
  const locale = useLocale();
  return (
    <View role="list" className="flex-row gap-1">
      {rankValues.values.map((value, index) => {
        const isCurrent = index + 1 === rank;
        const valueText = formatRankValue(locale, rankValues.kind, value);
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={locale.t('skills.rankValue', { rank: index + 1, value: valueText })}
            className="max-w-[25%] grow items-center rounded-full py-[3px]"
            style={{ backgroundColor: COLORS[isCurrent ? color : 'control'] }}
          >
            <Text
              variant="caption"
              color={isCurrent ? 'background' : 'foreground'}
              allowFontScaling={false}
            >
              {valueText}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
