import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Enemy } from '@/types/enemy';

type WeakPointsSectionProps = Pick<Enemy, 'weakPoints'>;

export function WeakPointsSection({ weakPoints }: WeakPointsSectionProps): ReactNode {
  const { t, translateTerm } = useLocale();
  return (
    <Section title={t('bestiary.weakPoints')}>
      {weakPoints.length === 0 ? (
        <NoticeCard icon="target" message={t('bestiary.noWeakPoints')} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {weakPoints.map((weakPoint) => (
            <View
              key={weakPoint}
              className="max-w-full grow flex-row items-center gap-2.5 rounded-control border border-warning/30 bg-warning/10 p-3"
            >
              <Icon name="target" color="warning" />
              <Text variant="row" className="shrink">
                {translateTerm('bestiary.weakPointNames', weakPoint)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}
