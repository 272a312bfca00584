import type { ReactNode } from 'react';

import { SavedBuildsButton } from '@/components/builds/SavedBuildsButton';
import { ItemIcon } from '@/components/items/ItemIcon';
import { resolveLoadout } from '@/domain/guns/loadout';
import { gunBuildStore } from '@/stores/gunBuildStore';

import { LoadoutSummary } from './LoadoutSummary';
import { useGunCatalog } from './useGunCatalog';

export function SavedGunBuildsButton(): ReactNode {
  const gunCatalog = useGunCatalog();
  // Before the datasets load, every part of a saved build would be marked as removed.
  if (gunCatalog.weaponsById.size === 0 || gunCatalog.attachmentsById.size === 0) return null;
  return (
    <SavedBuildsButton
      buildStore={gunBuildStore}
      renderIcon={(loadout) => (
        <ItemIcon item={resolveLoadout(loadout, gunCatalog).weapon?.item} size={44} />
      )}
      renderSummary={(loadout) => <LoadoutSummary loadout={loadout} />}
    />
  );
}
