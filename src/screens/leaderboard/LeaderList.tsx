import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/ScreenList';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { LeaderEntry } from '@/types/leaderboard';

import { LeaderRow } from './LeaderRow';
import { Podium, PODIUM_SIZE } from './Podium';

type LeaderListProps = { entries: readonly LeaderEntry[] };

export function LeaderList({ entries }: LeaderListProps): ReactNode {
  const { t } = useLocale();
  const rankedEntries = sortBy(entries, 'rank');
  const listedEntries = rankedEntries.slice(PODIUM_SIZE);
  const header = (
    <>
      <Podium entries={rankedEntries} />
      {listedEntries.length > 0 && (
        <View aria-hidden className="flex-row justify-between px-1 pb-3 pt-5">
          <Text variant="section">{t('leaderboard.columns.player')}</Text>
          <Text variant="section">{t('leaderboard.columns.score')}</Text>
        </View>
      )}
    </>
  );
  return (
    <ScreenList
      data={listedEntries}
      keyExtractor={({ id }) => id}
      renderItem={({ item: entry }) => <LeaderRow entry={entry} />}
      ListHeaderComponent={header}
    />
  );
}
