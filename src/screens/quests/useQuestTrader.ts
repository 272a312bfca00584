import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { formatTraderName } from '@/i18n/offerText';
import type { TraderIdentity } from '@/types/trader';

type QuestTrader = { name: string; openTrader?(): void };

/** Resolves the name and the link of a quest's trader. Research quests name a station as their trader. */
export function useQuestTrader({ id, name: englishName }: TraderIdentity): QuestTrader {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const { stationsById, traders } = useCatalog();
  const station = stationsById.get(id);

  if (station) {
    return {
      name: locale.localizeText(station.name),
      openTrader: () => openScreen('Hideout', { stationId: id }),
    };
  }
  const name = formatTraderName(englishName, locale);
  if (!traders.some((trader) => trader.id === id)) return { name };
  return { name, openTrader: () => openScreen('Traders', { traderId: id }) };
}
