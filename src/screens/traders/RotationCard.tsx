import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CountdownCard } from '@/components/CountdownCard';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import type { ExpirySync } from '@/hooks/useExpirySync';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';

type RotationCardProps = { endsAt: string; rotationSync: ExpirySync };

/** The countdown to the next rotation or, once it has passed, the notice that the offers are stale. */
export function RotationCard({ endsAt, rotationSync }: RotationCardProps): ReactNode {
  const { t } = useLocale();
  const hasIcon = !useIsNarrow();
  const { isExpired, isSyncing, syncDataset } = rotationSync;

  if (!isExpired) {
    return (
      <CountdownCard
        title={t('traders.rotation.title')}
        icon="autorenew"
        color="warning"
        endsAt={endsAt}
      />
    );
  }

  return (
    <Card
      tint="warning"
      className={`flex-row items-center gap-3 py-3 pr-2.5 ${hasIcon ? 'pl-2.5' : 'pl-4'}`}
    >
      {hasIcon && <IconTile icon="clock-alert-outline" color="warning" size={42} />}
      <View className="flex-1">
        <Text variant="label">{t('traders.rotation.staleTitle')}</Text>
        <Text variant="secondary">
          {isSyncing ? t('traders.rotation.checking') : t('traders.rotation.staleMessage')}
        </Text>
      </View>
      {isSyncing ? (
        <View className="h-11 w-11 items-center justify-center">
          <ActivityIndicator aria-hidden color={COLORS.warning} />
        </View>
      ) : (
        <IconButton
          icon="refresh"
          color="warning"
          accessibilityLabel={t('traders.rotation.check')}
          onPress={syncDataset}
        />
      )}
    </Card>
  );
}
