import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DisplayedStat } from '@/i18n/effectText';

import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';

type StatListProps = { stats: readonly DisplayedStat[] };

export function StatList({ stats }: StatListProps): ReactNode {
  return (
    <ListGroup>
      {stats.map(({ label, value }, index) => (
        <View
          key={index}
          testID="item-stat"
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-4 px-4 py-2.5"
        >
          <Text color="muted">{label}</Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </ListGroup>
  );
}
