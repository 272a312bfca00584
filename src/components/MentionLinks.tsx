import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import type { ProseMention } from '@/domain/proseMentions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { formatTraderName } from '@/i18n/offerText';

import { ChipButton } from './ui/ChipButton';
import type { IconName } from './ui/Icon';

const LINK_STYLES: Record<ProseMention['kind'], { icon: IconName; iconColor: ColorName }> = {
  item: { icon: 'cube-outline', iconColor: 'primary' },
  enemy: { icon: 'robot-angry-outline', iconColor: 'error' },
  map: { icon: 'map-marker', iconColor: 'info' },
  trader: { icon: 'storefront-outline', iconColor: 'warning' },
};

type MentionLinksProps = {
  mentions: readonly ProseMention[];
  /** For links inside a card: smaller, and outlined to contrast with the card's surface. */
  isCompact?: boolean;
  className: string;
};

export function MentionLinks({
  mentions,
  isCompact = true,
  className,
}: MentionLinksProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  if (mentions.length === 0) return null;

  function formatName({ kind, name }: ProseMention): string {
    return kind === 'trader' ? formatTraderName(name.en, locale) : locale.localizeText(name);
  }

  function openMention({ kind, id }: ProseMention): void {
    if (kind === 'item') openScreen('ItemDetail', { itemId: id });
    else if (kind === 'enemy') openScreen('EnemyDetail', { enemyId: id });
    else if (kind === 'trader') openScreen('Traders', { traderId: id });
    else openScreen('MapView', { mapId: id });
  }

  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {mentions.map((mention) => (
        <ChipButton
          key={`${mention.kind}/${mention.id}`}
          {...LINK_STYLES[mention.kind]}
          role="link"
          isCompact={isCompact}
          isSelected={isCompact}
          label={formatName(mention)}
          onPress={() => openMention(mention)}
        />
      ))}
    </View>
  );
}
