import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListSheet } from '@/components/ui/ListSheet';
import type { RaidOption } from '@/domain/farming/nextRaid';
import { useItemSourceIndex } from '@/hooks/useItemSourceIndex';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { FarmingItemRow } from './FarmingItemRow';
import { formatRaidReasons } from './farmingText';
import { QuestLinkRow } from './QuestLinkRow';

type RaidOptionSheetProps = { option: RaidOption; isOpen: boolean; onClose(): void };

/** Every active quest and needed item that one map serves. */
export function RaidOptionSheet({ option, ...sheetProps }: RaidOptionSheetProps): ReactNode {
  const locale = useLocale();
  const sourceIndex = useItemSourceIndex();
  const openScreen = useOpenScreen();
  return (
    <ListSheet
      {...sheetProps}
      title={locale.localizeText(option.map.name)}
      subtitle={formatRaidReasons(option, locale)}
      controls={
        <Button
          label={locale.t('farming.nextRaid.openMap')}
          icon="map-outline"
          variant="secondary"
          size="small"
          onPress={() => openScreen('MapView', { mapId: option.map.id })}
          className="mt-1"
        />
      }
      rows={[...option.quests, ...option.neededItems]}
      getRowKey={(row) => ('item' in row ? `item:${row.item.id}` : `quest:${row.id}`)}
      renderRow={(row) =>
        'item' in row ? (
          <FarmingItemRow item={row.item} sourceIndex={sourceIndex} />
        ) : (
          <QuestLinkRow quest={row} />
        )
      }
    />
  );
}
