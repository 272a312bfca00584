import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IngredientGrid } from '@/components/items/IngredientGrid';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Quest } from '@/types/quest';

type RewardsSectionProps = { quest: Quest };

export function RewardsSection({
  quest: { rewards, optionalRewards, xp },
}: RewardsSectionProps): ReactNode {
  const { t } = useLocale();
  const xpLabel = xp ? t('quests.xp', { xp }) : undefined;
  if (rewards.length === 0 && optionalRewards.length === 0 && !xpLabel) return null;

  return (
    <Section title={t('quests.rewards')} detail={xpLabel}>
      <ListGroup>
        {rewards.length > 0 && <IngredientGrid ingredients={rewards} />}
        {optionalRewards.length > 0 && (
          <View>
            <Text variant="caption" color="muted" className="px-4 pt-3">
              {t('quests.optionalRewards')}
            </Text>
            <IngredientGrid ingredients={optionalRewards} />
          </View>
        )}
      </ListGroup>
    </Section>
  );
}
