import { type ReactNode, useState } from 'react';

import { SaveBuildButton } from '@/components/builds/SaveBuildButton';
import { useActiveBuildName, useBuildDraft } from '@/components/builds/useBuildLibrary';
import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { FullScreenState } from '@/components/ui/FullScreenState';
import { resolveLoadout } from '@/domain/guns/loadout';
import { parseWeaponName } from '@/domain/guns/weaponFamilies';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import { gunBuildStore } from '@/stores/gunBuildStore';
import type { StackScreenProps } from '@/types/navigation';

import { GunBuilderSkeleton } from './GunBuilderSkeleton';
import { MaterialsSection } from './MaterialsSection';
import { NewBuildRequest } from './NewBuildRequest';
import { PartsSection } from './PartsSection';
import { RemovedWeaponCard } from './RemovedWeaponCard';
import { SavedGunBuildsButton } from './SavedGunBuildsButton';
import { SlotGrid } from './SlotGrid';
import { StatsCard } from './StatsCard';
import { TrackPartsButton } from './TrackPartsButton';
import { TraitsSection } from './TraitsSection';
import { useGunCatalog } from './useGunCatalog';
import { WeaponCard } from './WeaponCard';
import { WeaponPicker } from './WeaponPicker';

const REQUIRED_DATASETS = [DATASETS.items, DATASETS.weapons, DATASETS.attachments];

export function GunBuilderScreen({ route, navigation }: StackScreenProps<'GunBuilder'>): ReactNode {
  const { t, localizeText } = useLocale();
  const gunCatalog = useGunCatalog();
  const draft = useBuildDraft(gunBuildStore);
  const buildName = useActiveBuildName(gunBuildStore);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const requestedWeaponId = route.params?.weaponId;
  const { weapon, slots, fittedAttachments } = resolveLoadout(draft, gunCatalog);
  const parts = weapon ? [weapon, ...fittedAttachments].map(({ item }) => item) : [];
  const partIds = parts.map(({ id }) => id);
  const frameProps = { requiredDatasets: REQUIRED_DATASETS, skeleton: <GunBuilderSkeleton /> };

  if (requestedWeaponId && !gunCatalog.weaponsById.has(requestedWeaponId)) {
    return (
      <Screen title={t('guns.title')} {...frameProps}>
        <NotFoundState />
      </Screen>
    );
  }

  return (
    <Screen
      title={buildName ?? t('guns.title')}
      {...frameProps}
      headerRight={<SavedGunBuildsButton />}
      footer={
        weapon && (
          <>
            <TrackPartsButton partIds={partIds} />
            <SaveBuildButton
              buildStore={gunBuildStore}
              suggestedName={parseWeaponName(localizeText(weapon.item.name)).title}
              className="flex-1"
            />
          </>
        )
      }
    >
      {draft.weaponId === undefined ? (
        <FullScreenState
          icon="pistol"
          color="planner"
          title={t('guns.empty.title')}
          message={t('guns.empty.message')}
          action={{ label: t('guns.picker.title'), onPress: openPicker }}
        />
      ) : (
        <ScreenScrollView>
          {weapon ? (
            <WeaponCard weapon={weapon} onChangeWeapon={openPicker} />
          ) : (
            <RemovedWeaponCard weaponId={draft.weaponId} onChangeWeapon={openPicker} />
          )}
          <SlotGrid weapon={weapon} slots={slots} />
          {weapon && (
            <>
              <StatsCard weapon={weapon} attachments={fittedAttachments} />
              <PartsSection parts={parts} />
              <MaterialsSection partIds={partIds} />
              <TraitsSection weapon={weapon} />
            </>
          )}
        </ScreenScrollView>
      )}
      <WeaponPicker loadout={draft} isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
      {requestedWeaponId ? (
        <NewBuildRequest
          key={requestedWeaponId}
          weaponId={requestedWeaponId}
          onFinish={() => navigation.setParams({ weaponId: undefined })}
        />
      ) : null}
    </Screen>
  );
}
