import type { ReactNode } from 'react';

import { StatList } from '@/components/items/StatList';
import { Section } from '@/components/ui/Section';
import type { CatalogWeapon } from '@/domain/guns/gunCatalog';
import { omitComputedEffects } from '@/domain/guns/gunStats';
import { useDisplayedEffects } from '@/hooks/useDisplayedEffects';
import { useLocale } from '@/hooks/useLocale';

type TraitsSectionProps = { weapon: CatalogWeapon };

/** The source's text for the effects that have no known formula, such as a tier's reload bonus. */
export function TraitsSection({ weapon }: TraitsSectionProps): ReactNode {
  const { t } = useLocale();
  const effects = useDisplayedEffects(omitComputedEffects(weapon.item.stats));
  if (effects.length === 0) return null;
  return (
    <Section title={t('guns.traits')}>
      <StatList stats={effects} />
    </Section>
  );
}
