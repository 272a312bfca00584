import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCategoryIcon } from '@/components/items/categoryIcons';
import { Chip } from '@/components/ui/Chip';
import { Headline } from '@/components/ui/Headline';
import { IconTile } from '@/components/ui/IconTile';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

const PICTURE_SIZE = 104;

type ItemHeroProps = { item: Item };

export function ItemHero({ item }: ItemHeroProps): ReactNode {
  const { t, localizeText, translateTerm } = useLocale();
  return (
    <View className="-mt-3 mb-1 flex-row items-center gap-4">
      <Picture
        url={item.iconUrl}
        contentFit="contain"
        style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
        fallback={
          <IconTile
            icon={getCategoryIcon(item.category)}
            color={item.rarity ?? 'common'}
            size={PICTURE_SIZE}
          />
        }
      />
      <View className="flex-1 gap-2">
        <Headline text={localizeText(item.name)} />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {item.rarity && <Chip label={t(`terms.rarities.${item.rarity}`)} color={item.rarity} />}
          <Text variant="secondary">{translateTerm('terms.categories', item.category)}</Text>
        </View>
      </View>
    </View>
  );
}
