import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';

type SectionTileProps = {
  icon: IconName;
  color: ColorName;
  title: string;
  summary: string;
  onPress(): void;
};

/** Three tiles fit in a row, or two on a phone narrower than 360 pt. */
export function SectionTile({ icon, color, title, summary, onPress }: SectionTileProps): ReactNode {
  return (
    <Touchable
      aria-label={`${title}, ${summary}`}
      onPress={onPress}
      className="min-w-[104px] grow basis-[30%] rounded-row bg-surface py-2.5 pl-3 pr-1.5"
    >
      <Icon name={icon} color={color} size={24} />
      <Text variant="label" maxFontSizeMultiplier={1.1} className="mt-1">
        {title}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={1.1}>
        {summary}
      </Text>
    </Touchable>
  );
}
