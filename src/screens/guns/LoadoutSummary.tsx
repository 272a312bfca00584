import type { ReactNode } from 'react';

import { RemovedChip } from '@/components/RemovedChip';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { countAttachments, resolveLoadout } from '@/domain/guns/loadout';
import { useLocale } from '@/hooks/useLocale';
import type { GunLoadout } from '@/types/weapon';

import { useGunCatalog } from './useGunCatalog';
import { usePartName } from './usePartName';

type LoadoutSummaryProps = { loadout: GunLoadout };

export function LoadoutSummary({ loadout }: LoadoutSummaryProps): ReactNode {
  const { t } = useLocale();
  const weaponName = usePartName(loadout.weaponId);
  const { weapon, fittedAttachments } = resolveLoadout(loadout, useGunCatalog());
  const count = countAttachments(loadout);
  return (
    <>
      <Text variant="secondary" color="foreground">
        {weaponName}
      </Text>
      {count > 0 && <Text variant="secondary">{t('guns.attachmentCount', { count })}</Text>}
      {!weapon && <RemovedChip />}
      {weapon && fittedAttachments.length < count && (
        <Chip
          icon="alert-outline"
          color="warning"
          label={t('guns.changedByPatch')}
          className="self-start"
        />
      )}
    </>
  );
}
