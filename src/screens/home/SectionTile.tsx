import type { ReactNode } from 'react';

import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { SECTIONS } from './sections';

type SectionTileProps = { sectionId: keyof typeof SECTIONS; summary: string };

/** Three tiles fit in a row, or two on a phone narrower than 360 pt. */
export function SectionTile({ sectionId, summary }: SectionTileProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const section = SECTIONS[sectionId];
  const title = t(`home.tiles.${sectionId}`);

  function openSection(): void {
    if ('tab' in section) openScreen('Tabs', { screen: section.tab });
    else openScreen(section.screen);
  }

  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      onPress={openSection}
      className="min-w-[104px] grow basis-[30%] rounded-row bg-surface py-2.5 pl-3 pr-1"
    >
      <Icon name={section.icon} color={section.color} size={24} />
      <FittedText variant="label" maxFontSizeMultiplier={1.1} className="mt-1">
        {title}
      </FittedText>
      <Text variant="secondary" maxFontSizeMultiplier={1.1}>
        {summary}
      </Text>
    </Touchable>
  );
}
