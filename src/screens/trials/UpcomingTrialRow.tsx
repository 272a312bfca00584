import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MentionLinks } from '@/components/MentionLinks';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useMentions } from '@/hooks/useMentions';
import type { Trial } from '@/types/trial';

import { TrialPicture } from './TrialPicture';

type UpcomingTrialRowProps = { trial: Trial };

export function UpcomingTrialRow({ trial }: UpcomingTrialRowProps): ReactNode {
  const { localizeText } = useLocale();
  const mentions = useMentions([trial.text.en, ...trial.mapNames]);
  return (
    <View testID="upcoming-trial" className="flex-row gap-3 p-2.5">
      <TrialPicture trial={trial} mentions={mentions} />
      <View className="flex-1 justify-center">
        <Text variant="row">{localizeText(trial.text)}</Text>
        <MentionLinks className="mt-1" mentions={mentions} />
      </View>
    </View>
  );
}
