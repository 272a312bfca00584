import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CatalogWeapon } from '@/domain/guns/gunCatalog';
import { parseWeaponName } from '@/domain/guns/weaponFamilies';
import { useLocale } from '@/hooks/useLocale';

type WeaponOptionProps = { weapon: CatalogWeapon; isSelected: boolean; onSelect(): void };

/** A tier or an amplified variant, labelled with the part of its name that differs within the family. */
export function WeaponOption({ weapon, isSelected, onSelect }: WeaponOptionProps): ReactNode {
  const { localizeText } = useLocale();
  const name = localizeText(weapon.item.name);
  const { title, tierNumeral, perkNames } = parseWeaponName(name);
  const isAmplified = weapon.tier === undefined;
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={`min-h-11 flex-row items-center gap-2 rounded-xl px-3 py-2 ${isAmplified ? '' : 'flex-1 justify-center'} ${isSelected ? 'bg-primary' : 'bg-foreground/10'}`}
    >
      {isAmplified && (
        <Icon name="lightning-bolt" color={isSelected ? 'background' : 'legendary'} size={16} />
      )}
      <Text variant="label" color={isSelected ? 'background' : 'foreground'} className="shrink">
        {perkNames ?? tierNumeral ?? title}
      </Text>
    </Touchable>
  );
}
