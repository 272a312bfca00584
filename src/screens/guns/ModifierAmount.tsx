import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, type TextVariant } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { formatModifierAmount } from '@/i18n/gunText';
import type { StatModifier } from '@/types/weapon';

import { getBenefitColor } from './benefitColor';

type ModifierAmountProps = { modifier: StatModifier; variant: TextVariant };

/** The sign does not tell a benefit from a drawback, so a glyph repeats what the colour shows. */
export function ModifierAmount({ modifier, variant }: ModifierAmountProps): ReactNode {
  const locale = useLocale();
  const color = getBenefitColor(modifier.isBenefit);
  return (
    <View className="flex-row items-center gap-1.5">
      <Text variant={variant} color={color} isNumeric>
        {formatModifierAmount(modifier, locale)}
      </Text>
      <Icon name={modifier.isBenefit ? 'thumb-up' : 'thumb-down'} color={color} size={12} />
    </View>
  );
}
