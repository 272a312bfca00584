import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';

import { type CreditId, CREDITS } from './credits';

type CreditRowProps = { creditId: CreditId; icon: IconName; color: ColorName };

/** A link that opens the site of a credited project in the browser. */
export function CreditRow({ creditId, icon, color }: CreditRowProps): ReactNode {
  const { t } = useLocale();
  const { showError } = useToast();
  const { name, url } = CREDITS[creditId];
  const address = url.replace('https://', '');
  const [hostname] = address.split('/');

  function openLink(): void {
    Linking.openURL(url).catch(() => showError(t('settings.sources.linkFailed', { address })));
  }

  return (
    <Touchable role="link" onPress={openLink} className="flex-row gap-3 p-4">
      <IconTile icon={icon} color={color} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="row" className="flex-1">
            {name}
          </Text>
          <Icon name="open-in-new" color="muted" size={18} />
        </View>
        <Text variant="secondary">{t(`settings.sources.${creditId}`)}</Text>
        <Text variant="caption" color="primary" className="mt-0.5">
          {hostname}
        </Text>
      </View>
    </Touchable>
  );
}
