import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoticeCardProps = { icon: IconName; message: string; detail?: string; action?: ButtonProps };

/** The empty or failed state of one section of a screen. */
export function NoticeCard({ icon, message, detail, action }: NoticeCardProps): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Icon name={icon} color="muted" />
        <View className="flex-1">
          <Text variant="secondary" color="foreground">
            {message}
          </Text>
          {detail !== undefined && <Text variant="secondary">{detail}</Text>}
        </View>
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Card>
  );
}
