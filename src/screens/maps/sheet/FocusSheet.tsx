import type { ReactNode } from 'react';

import type { GameMap, MapPoint } from '@/types/map';

import type { MapFocusState } from '../useMapFocus';
import { AreaDetails } from './AreaDetails';
import { ClusterDetails } from './ClusterDetails';
import { GroupDetails } from './GroupDetails';
import { MapSheet } from './MapSheet';
import { PointDetails } from './PointDetails';

type FocusSheetProps = { map: GameMap; points: readonly MapPoint[]; focusState: MapFocusState };

export function FocusSheet({ map, points, focusState }: FocusSheetProps): ReactNode {
  const { focus, selectPoint, closeFocus } = focusState;
  const { selection, group } = focus;
  const detailsProps = { map, onSelectPoint: selectPoint, onClose: closeFocus };
  return (
    // A swipe closes the sheet of a selection; the key then mounts an open one for the group.
    <MapSheet key={selection ? 'selection' : 'group'} onClose={closeFocus}>
      {selection?.kind === 'point' && (
        <PointDetails point={selection.point} points={points} {...detailsProps} />
      )}
      {selection?.kind === 'area' && (
        <AreaDetails area={selection.area} mapId={map.id} onClose={closeFocus} />
      )}
      {selection?.kind === 'cluster' && (
        <ClusterDetails points={selection.points} {...detailsProps} />
      )}
      {!selection && group && <GroupDetails group={group} {...detailsProps} />}
    </MapSheet>
  );
}
