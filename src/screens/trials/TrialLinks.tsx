import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { TrialMention } from '@/domain/trials/trialMentions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

const LINK_STYLES: Record<TrialMention['kind'], { icon: IconName; iconColor: ColorName }> = {
  item: { icon: 'cube-outline', iconColor: 'primary' },
  enemy: { icon: 'robot-angry-outline', iconColor: 'error' },
  map: { icon: 'map-marker', iconColor: 'info' },
};

type TrialLinksProps = { mentions: TrialMention[] };

export function TrialLinks({ mentions }: TrialLinksProps): ReactNode {
  const { localizeText } = useLocale();
  const openScreen = useOpenScreen();
  if (mentions.length === 0) return null;

  function openMention({ kind, id }: TrialMention): void {
    if (kind === 'item') openScreen('ItemDetail', { itemId: id });
    else if (kind === 'enemy') openScreen('EnemyDetail', { enemyId: id });
    else openScreen('MapView', { mapId: id });
  }

  return (
    <View className="-mt-2.5 ml-[72px] flex-row flex-wrap gap-x-2 pb-1.5 pr-2.5">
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
