import { type ReactNode, useState } from 'react';

import { ChipButton } from '@/components/ui/ChipButton';
import { ChipRow } from '@/components/ui/ChipRow';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Section } from '@/components/ui/Section';
import type { MapSources } from '@/domain/farming/mapRanking';
import { useLocale } from '@/hooks/useLocale';
import { useMapPoints } from '@/hooks/useMapPoints';
import { getSourcePoints } from '@/hooks/useSourcePoints';

import { formatCondition } from './farmingText';
import { PendingRouteCard } from './PendingRouteCard';
import { RouteCard } from './RouteCard';

type RouteSectionProps = { ranking: MapSources[]; defaultSources: MapSources };

/** The route on one of the ranked maps. It loads the points of that map. */
export function RouteSection({ ranking, defaultSources }: RouteSectionProps): ReactNode {
  const locale = useLocale();
  const [selectedMapId, setSelectedMapId] = useState<string>();
  const sources = ranking.find(({ map }) => map.id === selectedMapId) ?? defaultSources;
  const points = useMapPoints(sources.map.id);
  return (
    <Section title={locale.t('farming.route.title')}>
      <ChipRow>
        {ranking.map(({ map }) => (
          <ChipButton
            key={map.id}
            role="radio"
            label={locale.localizeText(map.name)}
            isSelected={map.id === sources.map.id}
            onPress={() => setSelectedMapId(map.id)}
          />
        ))}
      </ChipRow>
      {sources.condition !== undefined && (
        <NoticeCard icon="weather-lightning" message={formatCondition(sources.condition, locale)} />
      )}
      {points ? (
        <RouteCard sources={sources} sourcePoints={getSourcePoints(points)} />
      ) : (
        <PendingRouteCard mapId={sources.map.id} />
      )}
    </Section>
  );
}
