import type { ReactNode } from 'react';

import { getCategoryIcon } from '@/components/items/categoryIcons';
import { KEEP_LABEL_STYLES } from '@/components/keep/keepLabelStyles';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterMenu } from '@/components/ui/FilterMenu';
import type { Option } from '@/components/ui/OptionSheet';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { RARITIES, type Rarity } from '@/types/item';
import { KEEP_LABELS, type KeepLabel } from '@/types/progress';

import type { ItemFilters } from './useFilteredItems';

type ItemFilterBarProps = { filters: ItemFilters; onChange(filters: ItemFilters): void };

export function ItemFilterBar({ filters, onChange }: ItemFilterBarProps): ReactNode {
  const { t, translateTerm, compareText } = useLocale();
  const { items } = useCatalog();

  const allOption: Option<undefined> = {
    value: undefined,
    label: t('items.filters.all'),
    icon: 'view-grid',
  };
  const categoryOptions = [...new Set(items.map(({ category }) => category))]
    .map((value): Option<string> => ({
      value,
      label: translateTerm('terms.categories', value),
      icon: getCategoryIcon(value),
    }))
    .sort((left, right) => compareText(left.label, right.label));
  const rarityOptions = RARITIES.map((value): Option<Rarity> => ({
    value,
    label: t(`terms.rarities.${value}`),
    icon: 'rhombus',
    iconColor: value,
  }));
  const labelOptions = KEEP_LABELS.map((value): Option<KeepLabel> => ({
    value,
    label: t(`keep.labels.${value}`),
    icon: KEEP_LABEL_STYLES[value].icon,
    iconColor: KEEP_LABEL_STYLES[value].color,
  }));

  return (
    <ChipRow>
      <FilterMenu
        title={t('items.filters.category')}
        options={[allOption, ...categoryOptions]}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <FilterMenu
        title={t('items.filters.rarity')}
        options={[allOption, ...rarityOptions]}
        value={filters.rarity}
        onChange={(rarity) => onChange({ ...filters, rarity })}
      />
      <FilterMenu
        title={t('items.filters.label')}
        options={[allOption, ...labelOptions]}
        value={filters.label}
        onChange={(label) => onChange({ ...filters, label })}
      />
    </ChipRow>
  );
}
