import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { Podium } from './Podium';

export function MissingLeaderboardState(): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <>
      <ScrollView contentContainerClassName="grow items-center justify-center px-5 pb-4">
        <View className="mb-6 w-full max-w-[280px]">
          <Podium entries={[]} />
        </View>
        <Text variant="title" role="heading" className="text-center">
          {t('leaderboard.missing.title')}
        </Text>
        <Text color="muted" className="mt-2 max-w-[320px] text-center">
          {t('leaderboard.missing.message')}
        </Text>
      </ScrollView>
      <ActionBar>
        <Button
          label={t('leaderboard.missing.action')}
          icon="timer-sand"
          onPress={() => openScreen('Trials')}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
