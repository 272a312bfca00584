import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { getFloor } from '@/domain/maps/floors';
import { listFocusLocations, selectFocusFloorId } from '@/domain/maps/focus';
import type { GameMap, MapFocus, MapPoint } from '@/types/map';

import type { MapCamera } from './useMapCamera';

export type MapFocusState = {
  focus: MapFocus;
  floorId: string;
  selectFloor(floorId: string): void;
  /** Replaces the focus, and moves the view and the floor to it. */
  showFocus(focus: MapFocus): void;
  selectPoint(point: MapPoint): void;
  /** Zooms in on `points`, or lists them when no zoom separates them. */
  selectCluster(points: readonly MapPoint[]): void;
  /** Clears the selection, or the group if nothing is selected. */
  closeFocus(): void;
};

/** Follows `linkedFocus` until the player chooses another one. */
export function useMapFocus(map: GameMap, camera: MapCamera, linkedFocus: MapFocus): MapFocusState {
  const [chosenFocus, setChosenFocus] = useState<MapFocus>();
  const [chosenFloorId, selectFloor] = useState<string>();
  const focus = chosenFocus ?? linkedFocus;
  const floorId = chosenFloorId ?? selectFocusFloorId(linkedFocus, getFloor(map, undefined).id);

  const isLinkReady =
    camera.panZoom.viewportSize !== undefined && listFocusLocations(linkedFocus).length > 0;
  const showLinkedFocus = useEffectEvent(() => camera.showLocations(listFocusLocations(focus)));
  useEffect(() => {
    if (isLinkReady) showLinkedFocus();
  }, [isLinkReady]);

  function showFocus(nextFocus: MapFocus): void {
    Keyboard.dismiss();
    setChosenFocus(nextFocus);
    selectFloor(selectFocusFloorId(nextFocus, floorId));
    camera.showLocations(listFocusLocations(nextFocus));
  }

  function selectPoint(point: MapPoint): void {
    showFocus({ group: focus.group, selection: { kind: 'point', point } });
  }

  function selectCluster(points: readonly MapPoint[]): void {
    if (camera.expandCluster(points)) return;
    showFocus({ group: focus.group, selection: { kind: 'cluster', points } });
  }

  function closeFocus(): void {
    setChosenFocus(focus.selection ? { group: focus.group } : {});
  }

  return { focus, floorId, selectFloor, showFocus, selectPoint, selectCluster, closeFocus };
}
