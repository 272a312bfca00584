import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GOAL_STYLES } from '@/components/goals/goalStyles';
import { IngredientGrid } from '@/components/items/IngredientGrid';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Ingredient } from '@/types/item';

type ProductionCardProps = {
  cost: Ingredient[];
  stationIds: string[];
  stationLevel: number | undefined;
  details: string;
};

/** The cost of a recipe or research, and links to the stations that offer it. */
export function ProductionCard({
  cost,
  stationIds,
  stationLevel,
  details,
}: ProductionCardProps): ReactNode {
  const { localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const stations = useCatalog().stations.filter(({ id }) => stationIds.includes(id));
  return (
    <ListGroup>
      <IngredientGrid ingredients={cost} />
      <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-4 px-4">
        {stations.map(({ id, name, levels }) => (
          <Touchable
            key={id}
            role="link"
            onPress={() => openScreen('Hideout', { stationId: id })}
            className="min-h-11 flex-row items-center gap-1.5"
          >
            <Icon name={GOAL_STYLES.hideout.icon} color={GOAL_STYLES.hideout.color} size={16} />
            <Text variant="label">
              {localizeText(name)}
              {stationLevel !== undefined && levels.length > 0 && ` ${stationLevel}`}
            </Text>
          </Touchable>
        ))}
        <Text variant="secondary" className="py-2">
          {details}
        </Text>
      </View>
    </ListGroup>
  );
}
