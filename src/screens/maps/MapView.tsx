import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { getFloor } from '@/domain/maps/floors';
import { filterPoints } from '@/domain/maps/pointFilter';
import { useMapPoints } from '@/hooks/useMapPoints';
import { useMapFilterStore } from '@/stores/mapFilterStore';
import type { GameMap, MapPoint } from '@/types/map';
import type { RootStackParams } from '@/types/navigation';

import { MapCanvas } from './canvas/MapCanvas';
import { FloorSwitch } from './controls/FloorSwitch';
import { LayerChips } from './controls/LayerChips';
import { MapToolbar } from './controls/MapToolbar';
import { PointsStatus } from './controls/PointsStatus';
import { MapSearchBar } from './search/MapSearchBar';
import { MapSearchResults } from './search/MapSearchResults';
import { type SearchEntry, useMapSearch } from './search/useMapSearch';
import { FocusSheet } from './sheet/FocusSheet';
import { useLinkedFocus } from './useLinkedFocus';
import { useMapCamera } from './useMapCamera';
import { useMapFocus } from './useMapFocus';
import { useTilePrefetch } from './useTilePrefetch';

const NO_POINTS: readonly MapPoint[] = [];

type MapViewProps = { map: GameMap; params: RootStackParams['MapView'] };

export function MapView({ map, params }: MapViewProps): ReactNode {
  useTilePrefetch(map);
  const loadedPoints = useMapPoints(map.id);
  const points = loadedPoints ?? NO_POINTS;
  const camera = useMapCamera(map);
  const focusState = useMapFocus(map, camera, useLinkedFocus(map, loadedPoints, params));
  const { focus, floorId } = focusState;
  const filter = useMapFilterStore();
  const [condition, setCondition] = useState<string>();
  const [query, setQuery] = useState('');
  const searchResults = useMapSearch(map, points, query);
  const filteredPoints = useMemo(
    () => filterPoints(points, filter, { floorId, condition }),
    [points, filter, floorId, condition],
  );
  const hasFocus = Boolean(focus.selection ?? focus.group);

  function openSearchResult(entry: SearchEntry | undefined): void {
    if (!entry) return;
    setQuery('');
    focusState.showFocus(entry.focus);
  }

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <View className="absolute inset-0" onTouchStart={() => Keyboard.dismiss()}>
        <MapCanvas
          map={map}
          floor={getFloor(map, floorId)}
          points={filteredPoints}
          camera={camera}
          focusState={focusState}
          hasMarkers={searchResults === undefined}
        />
      </View>
      <MapSearchBar
        map={map}
        query={query}
        hasBackground={searchResults !== undefined}
        onChangeQuery={setQuery}
        onSubmit={() => openSearchResult(searchResults?.[0])}
      />
      {searchResults ? (
        <MapSearchResults
          map={map}
          query={query}
          entries={searchResults}
          onSelect={openSearchResult}
          onClose={() => setQuery('')}
        />
      ) : (
        <>
          {!focus.group && <LayerChips />}
          <FloorSwitch floors={map.floors} floorId={floorId} onChange={focusState.selectFloor} />
          <PointsStatus mapId={map.id} />
          {hasFocus ? (
            <FocusSheet map={map} points={filteredPoints} focusState={focusState} />
          ) : (
            <MapToolbar
              map={map}
              points={points}
              condition={condition}
              onChangeCondition={setCondition}
              onZoom={camera.zoomByFactor}
            />
          )}
        </>
      )}
    </View>
  );
}
