import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';

import { Countdown, type CountdownProps } from './Countdown';
import { Card } from './ui/Card';
import type { IconName } from './ui/Icon';
import { IconTile } from './ui/IconTile';
import { Text } from './ui/Text';

const END_TIME_FORMAT = { weekday: 'short', hour: 'numeric', minute: '2-digit' } as const;

type CountdownCardProps = CountdownProps & { title: string; icon: IconName };

/** A titled `Countdown`, with its end in the device's time zone. */
export function CountdownCard({ title, icon, endsAt, color }: CountdownCardProps): ReactNode {
  const { formatDate } = useLocale();
  const hasIcon = !useIsNarrow();
  return (
    <Card
      tint={color}
      className={`flex-row items-center gap-3 py-2.5 pr-4 ${hasIcon ? 'pl-2.5' : 'pl-4'}`}
    >
      {hasIcon && <IconTile icon={icon} color={color} size={42} />}
      <View className="flex-1">
        <Text variant="row">{title}</Text>
        <Text variant="secondary">{formatDate(endsAt, END_TIME_FORMAT)}</Text>
      </View>
      <Countdown endsAt={endsAt} color={color} />
    </Card>
  );
}
