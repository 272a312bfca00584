import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CatalogWeapon } from '@/domain/guns/gunCatalog';
import { parseWeaponName, type WeaponFamily } from '@/domain/guns/weaponFamilies';
import { useLocale } from '@/hooks/useLocale';

import { WeaponOption } from './WeaponOption';

type WeaponFamilyCardProps = {
  family: WeaponFamily;
  selectedId: string | undefined;
  onSelect(weapon: CatalogWeapon): void;
};

export function WeaponFamilyCard({
  family: { baseWeapon, tiers, amplifiedVariants },
  selectedId,
  onSelect,
}: WeaponFamilyCardProps): ReactNode {
  const { t, localizeText, translateTerm } = useLocale();
  const [isExpanded, setIsExpanded] = useState(
    amplifiedVariants.some(({ id }) => id === selectedId),
  );
  const { item } = baseWeapon;
  const { familyName } = parseWeaponName(localizeText(item.name));
  // A search can match only amplified variants, which then show without a toggle.
  const hasTiers = tiers.length > 0;

  function renderOption(weapon: CatalogWeapon): ReactNode {
    return (
      <WeaponOption
        key={weapon.id}
        weapon={weapon}
        isSelected={weapon.id === selectedId}
        onSelect={() => onSelect(weapon)}
      />
    );
  }

  return (
    <View className="mx-4 mt-2 gap-2.5 rounded-row bg-foreground/5 p-2.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <ItemIcon item={item} size={48} />
        <View className="grow basis-28">
          <Text variant="row">{familyName}</Text>
          <Text variant="secondary">{translateTerm('terms.categories', item.category)}</Text>
        </View>
        {hasTiers && amplifiedVariants.length > 0 && (
          <Touchable
            aria-label={t('guns.picker.amplifiedOf', { name: familyName })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="min-h-11 flex-row items-center gap-0.5"
          >
            <Text variant="caption" color="legendary">
              {t('guns.picker.amplified')}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="legendary" size={18} />
          </Touchable>
        )}
      </View>
      <View role="radiogroup" aria-label={familyName} className="gap-1.5">
        {hasTiers && <View className="flex-row gap-1.5">{tiers.map(renderOption)}</View>}
        {(isExpanded || !hasTiers) && amplifiedVariants.map(renderOption)}
      </View>
    </View>
  );
}
