import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Trial } from '@/types/trial';

import { TrialLinks } from './TrialLinks';
import { TrialPicture } from './TrialPicture';
import { useTrialMentions } from './useTrialMentions';

type UpcomingTrialRowProps = { trial: Trial };

export function UpcomingTrialRow({ trial }: UpcomingTrialRowProps): ReactNode {
  const { localizeText } = useLocale();
  const mentions = useTrialMentions(trial);
  return (
    <View testID="upcoming-trial">
      <View className="flex-row items-center gap-3 p-2.5">
        <TrialPicture trial={trial} mentions={mentions} />
        <Text variant="row" className="flex-1">
          {localizeText(trial.text)}
        </Text>
      </View>
      <TrialLinks mentions={mentions} />
    </View>
  );
}
