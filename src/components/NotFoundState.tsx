import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { FullScreenState } from './ui/FullScreenState';

type NotFoundStateProps = {
  /** From `useLastKnownName`. When present, the record is reported as removed from the game. */
  lastKnownName?: string;
};

export function NotFoundState({ lastKnownName }: NotFoundStateProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <FullScreenState
      icon={lastKnownName ? 'archive-off-outline' : 'map-marker-question-outline'}
      color="warning"
      title={lastKnownName ?? t('common.notFound.title')}
      message={lastKnownName ? t('common.notFound.removedMessage') : t('common.notFound.message')}
      action={{
        label: t('common.notFound.action'),
        onPress: () => openScreen('Tabs', { screen: 'Home' }),
      }}
    />
  );
}
