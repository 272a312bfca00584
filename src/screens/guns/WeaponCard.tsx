import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCategoryIcon } from '@/components/items/categoryIcons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipButton } from '@/components/ui/ChipButton';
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

const PICTURE_SIZE = 176;

type WeaponCardProps = { weapon: CatalogWeapon; onChangeWeapon(): void };

export function WeaponCard({
  weapon: { item, ammoItemId },
  onChangeWeapon,
}: WeaponCardProps): ReactNode {
  const { t, localizeText, translateTerm } = useLocale();
  const openScreen = useOpenScreen();
  const { itemsById } = useCatalog();
  const ammo = ammoItemId ? itemsById.get(ammoItemId) : undefined;
  const { title, perkNames } = parseWeaponName(localizeText(item.name));
  const color = item.rarity ?? 'common';
  return (
    <Card>
      <Glow color={color} centerY={58} />
      <View className="flex-row items-start gap-3 px-4 pt-3.5">
        <Touchable
          role="link"
          aria-label={localizeText(item.name)}
          onPress={() => openScreen('ItemDetail', { itemId: item.id })}
          className="min-h-11 flex-1"
        >
          <Text variant={perkNames ? 'heading' : 'title'}>{title}</Text>
          {perkNames !== undefined && (
            <Text variant="label" color={color}>
              {perkNames}
            </Text>
          )}
          <View className="flex-row items-center">
            <Text variant="secondary" className="shrink">
              {translateTerm('terms.categories', item.category)}
            </Text>
            <Icon name="chevron-right" color="muted" size={16} />
          </View>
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
        className="pointer-events-none -mt-3 items-center justify-center"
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
        <View className="absolute bottom-2 left-3">
          <ChipButton
            role="link"
            icon="ammunition"
            iconColor="muted"
            label={localizeText(ammo.name)}
            onPress={() => openScreen('ItemDetail', { itemId: ammo.id })}
          />
        </View>
      )}
    </Card>
  );
}
