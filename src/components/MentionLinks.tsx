import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import type { Mention } from '@/domain/mentions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { ChipButton } from './ui/ChipButton';
import type { IconName } from './ui/Icon';

const LINK_STYLES: Record<Mention['kind'], { icon: IconName; iconColor: ColorName }> = {
  item: { icon: 'cube-outline', iconColor: 'primary' },
  enemy: { icon: 'robot-angry-outline', iconColor: 'error' },
  map: { icon: 'map-marker', iconColor: 'info' },
};

type MentionLinksProps = { mentions: Mention[]; className: string };

export function MentionLinks({ mentions, className }: MentionLinksProps): ReactNode {
  const { localizeText } = useLocale();
  const openScreen = useOpenScreen();
  if (mentions.length === 0) return null;

  function openMention({ kind, id }: Mention): void {
    if (kind === 'item') openScreen('ItemDetail', { itemId: id });
    else if (kind === 'enemy') openScreen('EnemyDetail', { enemyId: id });
    else openScreen('MapView', { mapId: id });
  }

  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {mentions.map((mention) => (
        <ChipButton
          key={`${mention.kind}/${mention.id}`}
          {...LINK_STYLES[mention.kind]}
          role="link"
          isCompact
          label={localizeText(mention.name)}
          onPress={() => openMention(mention)}
        />
      ))}
    </View>
  );
}
