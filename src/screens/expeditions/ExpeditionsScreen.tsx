import { type ReactNode, useMemo } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FullScreenState } from '@/components/ui/FullScreenState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { buildHistoryRows } from '@/domain/expeditions/historyRows';
import { summarizeWeek } from '@/domain/expeditions/weekSummary';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { DATASETS } from '@/services/sync/datasets';
import { useExpeditionStore } from '@/stores/expeditionStore';

import { ExpeditionRow } from './ExpeditionRow';
import { formatDay } from './formatDay';
import { WeekCard } from './WeekCard';

export function ExpeditionsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const openScreen = useOpenScreen();
  const nowMs = useNow(MINUTE_MS);
  const expeditions = useExpeditionStore(({ records }) => records);
  const rows = useMemo(() => buildHistoryRows(expeditions), [expeditions]);
  const logAction: ButtonProps = {
    label: t('expeditions.log'),
    icon: 'plus',
    onPress: () => openScreen('ExpeditionEditor'),
  };

  if (expeditions.length === 0) {
    return (
      <Screen title={t('expeditions.title')}>
        <FullScreenState
          icon="exit-run"
          title={t('expeditions.empty.title')}
          message={t('expeditions.empty.message')}
          action={logAction}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('expeditions.title')}
      requiredDatasets={[DATASETS.maps]}
      footer={<Button className="flex-1" {...logAction} />}
    >
      <ScreenList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item: row }) =>
          row.kind === 'dayHeader' ? (
            <SectionHeader title={formatDay(row.dayMs, nowMs, locale)} />
          ) : (
            <ExpeditionRow row={row} />
          )
        }
        ItemSeparatorComponent={null}
        ListHeaderComponent={<WeekCard summary={summarizeWeek(expeditions, nowMs)} nowMs={nowMs} />}
        paddingTop={SPACING.blockGap}
      />
    </Screen>
  );
}
