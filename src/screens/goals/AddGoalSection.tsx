import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GOAL_STYLES } from '@/components/goals/goalStyles';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

export function AddGoalSection(): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <View className="pt-3">
      <Section title={t('goals.addTitle')}>
        <ListGroup>
          <ListRow
            title={t('goals.add.hideout')}
            leading={<IconTile {...GOAL_STYLES.hideout} />}
            onPress={() => openScreen('Hideout')}
          />
          <ListRow
            title={t('goals.add.quest')}
            leading={<IconTile {...GOAL_STYLES.quest} />}
            onPress={() => openScreen('Tabs', { screen: 'Quests' })}
          />
          <ListRow
            title={t('goals.add.craft')}
            leading={<IconTile {...GOAL_STYLES.craft} />}
            onPress={() => openScreen('Tabs', { screen: 'Items' })}
          />
        </ListGroup>
      </Section>
    </View>
  );
}
