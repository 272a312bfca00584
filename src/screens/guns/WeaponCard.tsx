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
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { joinDetails } from '@/utils/joinDetails';

const PICTURE_SIZES = { regular: 168, narrow: 132 };

type WeaponCardProps = { weapon: CatalogWeapon; onChangeWeapon(): void };

export function WeaponCard({
  weapon: { item, tier, ammoItemId },
  onChangeWeapon,
}: WeaponCardProps): ReactNode {
  const { t, localizeText, translateTerm } = useLocale();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const { itemsById } = useCatalog();
  const ammo = ammoItemId ? itemsById.get(ammoItemId) : undefined;
  const { title, perkNames } = parseWeaponName(localizeText(item.name));
  const isAmplified = tier === undefined;
  const color = item.rarity ?? 'common';
  const pictureSize = PICTURE_SIZES[isNarrow ? 'narrow' : 'regular'];
  // On a narrow screen the name needs the whole width, so the button is beside the picture.
  const changeButton = (
    <Button
      label={t('guns.change')}
      accessibilityLabel={t('guns.changeWeapon')}
      variant="secondary"
      size="small"
      onPress={onChangeWeapon}
    />
  );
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
        {!isNarrow && changeButton}
      </View>
      <View className="flex-row items-end gap-1.5 px-3">
        <View className="mb-3 w-12">
          {ammo && (
            <Touchable
              role="link"
              aria-label={localizeText(ammo.name)}
              onPress={() => openScreen('ItemDetail', { itemId: ammo.id })}
              className="p-1"
            >
              <ItemIcon item={ammo} />
            </Touchable>
          )}
        </View>
        <View className="flex-1 items-center justify-center" style={{ height: pictureSize }}>
          <Picture
            url={item.iconUrl}
            contentFit="contain"
            style={{ width: '100%', height: pictureSize }}
            fallback={
              <Icon name={getCategoryIcon(item.category)} color={color} size={pictureSize / 2} />
            }
          />
        </View>
        <View className="mb-3.5 min-w-12">{isNarrow && changeButton}</View>
      </View>
    </Card>
  );
}
