import sortBy from 'lodash/sortBy';
import { type ReactNode, useState } from 'react';

import { ListSheet } from '@/components/ui/ListSheet';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SearchField } from '@/components/ui/SearchField';
import type { CatalogWeapon } from '@/domain/guns/gunCatalog';
import { countAttachments, resolveLoadout, setWeapon } from '@/domain/guns/loadout';
import { groupWeaponFamilies, type WeaponFamily } from '@/domain/guns/weaponFamilies';
import { useLocale } from '@/hooks/useLocale';
import { getLocalizedNames, useSearch } from '@/hooks/useSearch';
import { useToast } from '@/hooks/useToast';
import type { Locale } from '@/i18n/locale';
import { gunBuildStore } from '@/stores/gunBuildStore';
import type { GunLoadout } from '@/types/weapon';
import { playSelectionHaptic } from '@/utils/haptics';

import { useGunCatalog } from './useGunCatalog';
import { WeaponFamilyCard } from './WeaponFamilyCard';

function getSearchNames({ item }: CatalogWeapon, locale: Locale): string[] {
  return [
    ...getLocalizedNames(item, locale),
    locale.translateTerm('terms.categories', item.category),
  ];
}

/** Sorts by localized category, then by localized name, with `selectedFamilyId` first. */
function sortFamilies(
  families: readonly WeaponFamily[],
  selectedFamilyId: string | undefined,
  { compareText, localizeText, translateTerm }: Locale,
): WeaponFamily[] {
  const sortedFamilies = families
    .map((family) => ({
      family,
      category: translateTerm('terms.categories', family.baseWeapon.item.category),
      name: localizeText(family.baseWeapon.item.name),
    }))
    .sort(
      (left, right) =>
        compareText(left.category, right.category) || compareText(left.name, right.name),
    )
    .map(({ family }) => family);
  return sortBy(sortedFamilies, ({ id }) => id !== selectedFamilyId);
}

type WeaponPickerProps = { loadout: GunLoadout; isOpen: boolean; onClose(): void };

export function WeaponPicker({ loadout, isOpen, onClose }: WeaponPickerProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { showUndo } = useToast();
  const gunCatalog = useGunCatalog();
  const [query, setQuery] = useState('');
  const families = groupWeaponFamilies(useSearch(gunCatalog.weapons, query, getSearchNames));
  const selectedFamilyId = resolveLoadout(loadout, gunCatalog).weapon?.familyId;

  function closePicker(): void {
    setQuery('');
    onClose();
  }

  function selectWeapon(weapon: CatalogWeapon): void {
    playSelectionHaptic();
    const nextLoadout = setWeapon(loadout, weapon);
    gunBuildStore.updateDraft(() => nextLoadout);
    closePicker();

    const droppedCount = countAttachments(loadout) - countAttachments(nextLoadout);
    if (droppedCount === 0) return;
    // Another build can be loaded while the toast shows, and Undo must not overwrite it.
    showUndo(t('guns.droppedToast', { count: droppedCount }), () =>
      gunBuildStore.updateDraft((draft) => (draft.weaponId === weapon.id ? loadout : draft)),
    );
  }

  return (
    <ListSheet
      title={t('guns.picker.title')}
      isOpen={isOpen}
      onClose={closePicker}
      rows={query === '' ? sortFamilies(families, selectedFamilyId, locale) : families}
      getRowKey={({ id }) => id}
      renderRow={(family) => (
        <WeaponFamilyCard family={family} selectedId={loadout.weaponId} onSelect={selectWeapon} />
      )}
      controls={
        <SearchField value={query} onChangeText={setQuery} placeholder={t('guns.picker.search')} />
      }
      emptyState={<NoResultsState onClearFilters={() => setQuery('')} />}
    />
  );
}
