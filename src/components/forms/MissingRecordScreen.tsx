import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { Screen } from '../Screen';
import { FullScreenState } from '../ui/FullScreenState';

type MissingRecordScreenProps = { message: string };

/** Replaces an editor whose link names a player record that does not exist. */
export function MissingRecordScreen({ message }: MissingRecordScreenProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen>
      <FullScreenState
        icon="file-question-outline"
        color="warning"
        title={t('common.notFound.title')}
        message={message}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
