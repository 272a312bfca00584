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
    <View testID="upcoming-trial">
      <View className="flex-row items-center gap-3 p-2.5">
        <TrialPicture trial={trial} mentions={mentions} />
        <Text variant="row" className="flex-1">
          {localizeText(trial.text)}
        </Text>
      </View>
      <MentionLinks className="-mt-2.5 ml-[72px] pb-1.5 pr-2.5" mentions={mentions} />
    </View>
  );
}
