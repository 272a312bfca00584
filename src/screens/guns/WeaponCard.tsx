import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCategoryIcon } from '@/components/items/categoryIcons';
import { ItemIcon } from '@/components/items/ItemIcon';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Glow } from '@/components/ui/Glow';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CatalogWeapon } from '@/domain/guns/gunCatalog';
import { parseWeaponName } from '@/domain/guns/weaponFamilies';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { joinDetails } from '@/utils/joinDetails';

const PICTURE_SIZE = 172;

type WeaponCardProps = { weapon: CatalogWeapon; onChangeWeapon(): void };

export function WeaponCard({
  weapon: { item, tier, ammoItemId },
  onChangeWeapon,
}: WeaponCardProps): ReactNode {
  const { t, localizeText, translateTerm } = useLocale();
  const openScreen = useOpenScreen();
  const { itemsById } = useCatalog();
  const ammo = ammoItemId ? itemsById.get(ammoItemId) : undefined;
  const { title, perkNames } = parseWeaponName(localizeText(item.name));
  // Amplified names have long words, so on a narrow phone the button wraps below them.
  const isAmplified = tier === undefined;
  const color = item.rarity ?? 'common';
  return (
    <Card>
      <Glow color={color} centerY={58} />
      <View className="flex-row flex-wrap items-start justify-end gap-x-3 gap-y-1 px-4 pt-3.5">
        <Touchable
          role="link"
          aria-label={localizeText(item.name)}
          onPress={() => openScreen('ItemDetail', { itemId: item.id })}
          className={`min-h-11 grow ${isAmplified ? 'basis-52' : 'basis-32'}`}
        >
          <Text variant={isAmplified ? 'heading' : 'title'}>{title}</Text>
          {perkNames !== undefined && (
            <Text variant="label" color={color}>
              {perkNames}
            </Text>
          )}
          <Text variant="secondary">
            {joinDetails(
              translateTerm('terms.categories', item.category),
              ammo && localizeText(ammo.name),
            )}
          </Text>
        </Touchable>
        <Button
          label={t('guns.change')}
          accessibilityLabel={t('guns.changeWeapon')}
          variant="secondary"
          size="small"
          onPress={onChangeWeapon}
        />
      </View>
      <View
        className="pointer-events-none -mt-1 items-center justify-center"
        style={{ height: PICTURE_SIZE }}
      >
        <Picture
          url={item.iconUrl}
          contentFit="contain"
          style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
          fallback={
            <Icon name={getCategoryIcon(item.category)} color={color} size={PICTURE_SIZE / 2} />
          }
        />
      </View>
      {ammo && (
        <Touchable
          role="link"
          aria-label={localizeText(ammo.name)}
          onPress={() => openScreen('ItemDetail', { itemId: ammo.id })}
          className="absolute bottom-3 left-3 p-1"
        >
          <ItemIcon item={ammo} />
        </Touchable>
      )}
    </Card>
  );
}
